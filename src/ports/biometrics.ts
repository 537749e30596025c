/** Small values that the device gives back only for an enrolled face or finger. */
export interface Biometrics {
	isAvailable(): boolean;
	/** Rejects if the writer cancels or isn't recognised. Null once a face or finger has been added. */
	get(name: string): Promise<string | null>;
	set(name: string, value: string): Promise<void>;
	remove(name: string): Promise<void>;
}
