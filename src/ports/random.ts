/** Cryptographically strong randomness. */
export interface Random {
	/** A lowercase version 4 UUID. */
	uuid(): string;
	bytes(length: number): Uint8Array<ArrayBuffer>;
}
