import { ApiError } from '@clasp/contract';
import { ZodError } from 'zod';

import { NewerDatabaseError } from '@/db/migrate';
import { UnreachableError } from '@/ports/server';

/** A failure whose message is written for the writer. */
export class ClaspError extends Error {
	override readonly name: string = 'ClaspError';
}

export class NotFoundError extends ClaspError {
	override readonly name = 'NotFoundError';

	constructor(what: 'journal' | 'entry') {
		super(`This ${what} isn’t on this device. It may have been deleted.`);
	}
}

export class StorageError extends ClaspError {
	override readonly name = 'StorageError';

	constructor(cause: unknown) {
		super('Couldn’t save on this device. Its storage may be full.', { cause });
	}
}

/** Words for the screen. Anything unforeseen gets a general line, never its raw message. */
export function describeError(error: unknown): string {
	if (error instanceof ClaspError || error instanceof ApiError) return error.message;
	if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
	if (error instanceof UnreachableError) return 'No connection. Try again when you’re online.';
	if (error instanceof NewerDatabaseError) {
		return 'Your journals were saved by a newer version of Clasp. Update the app to open them.';
	}
	return 'Something went wrong. Please try again.';
}
