/** Small values (under 2 kB) in the device's secure storage. Names match `[\w.-]+`. */
export interface Secrets {
	get(name: string): Promise<string | null>;
	set(name: string, value: string): Promise<void>;
	remove(name: string): Promise<void>;
}
