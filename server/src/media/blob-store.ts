import type { Readable } from 'node:stream';

/** Bytes that have been received whole, and that nobody can fetch yet. */
export interface Staged {
	/** Resolves once the blob would survive a power cut. */
	keepAs(userId: string, key: string): Promise<void>;
	/** Does nothing to a blob that has been kept. */
	discard(): Promise<void>;
}

/** Where blobs' bytes live. User ids and keys are UUIDs. */
export interface BlobStore {
	stage(source: Readable): Promise<Staged>;
	/** Removes what uploads that never ended have left. */
	clearStaged(): Promise<void>;
	open(userId: string, key: string): Promise<{ stream: Readable; bytes: number } | null>;
	has(userId: string, key: string): Promise<boolean>;
	list(userId: string): Promise<string[]>;
	remove(userId: string, key: string): Promise<void>;
	removeAll(userId: string): Promise<void>;
}
