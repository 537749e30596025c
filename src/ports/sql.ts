export type SqlValue = string | number | null | Uint8Array;
export type SqlRow = readonly SqlValue[];

/** One SQLite connection. Callers never overlap calls: `db/` queues them. */
export interface SqlConnection {
	/** Runs one statement of any kind, and gives its rows with the columns in order. */
	query(sql: string, params: SqlRow): Promise<SqlValue[][]>;
	/** Prepares one statement and runs it once for each list of parameters. */
	runEach(sql: string, paramLists: readonly SqlRow[]): Promise<void>;
	close(): Promise<void>;
}

export interface Databases {
	/**
	 * Opens or creates a database, encrypted with the 32-byte `key`, whose commits are durable.
	 * Rejects with `UnreadableDatabaseError` if the key doesn't open the file.
	 */
	open(name: string, key: Uint8Array): Promise<SqlConnection>;
	/** Moves a closed database out of the way, keeping its bytes, so that `open` starts afresh. */
	setAside(name: string): Promise<void>;
	/** Deletes a closed database, and any copy of it that was set aside. */
	remove(name: string): Promise<void>;
}

export class UnreadableDatabaseError extends Error {
	override readonly name = 'UnreadableDatabaseError';
}
