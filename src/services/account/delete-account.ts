import { DELETION_WORD } from '@clasp/contract';

import { UnreachableError } from '@/ports/server';

import { ClaspError, describeError } from '../errors';
import { readShelf } from '../journals/journals';
import { checkSecret } from '../locks/check-secret';
import { isAccountDeleted } from '../session/credentials';
import { syncOrFail } from '../sync/sync-or-fail';
import type { Account } from './account';

export interface AccountDeletion {
	/** What the writer typed to confirm. */
	readonly confirmation: string;
	/** The password or passphrase of each protected journal, by its id. */
	readonly secrets: Readonly<Record<string, string | undefined>>;
}

export class SecretRefusedError extends ClaspError {
	override readonly name = 'SecretRefusedError';
	readonly journalId: string;

	constructor(journalId: string, cause: unknown) {
		super(describeError(cause), { cause });
		this.journalId = journalId;
	}
}

export function isDeletionWord(typed: string): boolean {
	return typed.normalize('NFKC').trim().toUpperCase() === DELETION_WORD;
}

/** Without this, deleting the account would be a way to destroy a journal past its lock. */
async function checkSecrets(account: Account, { secrets }: AccountDeletion): Promise<void> {
	for (const { id } of await readShelf(account)) {
		await checkSecret(account, id, secrets[id] ?? '').catch((error: unknown) => {
			throw new SecretRefusedError(id, error);
		});
	}
}

/** If the reply is lost, this device finds out as the others do: at its next contact. */
export async function deleteOnServer(account: Account, deletion: AccountDeletion): Promise<void> {
	if (!isDeletionWord(deletion.confirmation))
		throw new ClaspError(`Type ${DELETION_WORD} to confirm`);
	// Another device may have protected a journal that this one has yet to hear of.
	await syncOrFail(account.sync);
	await checkSecrets(account, deletion);
	try {
		await account.api.management.deleteAccount(DELETION_WORD);
	} catch (error) {
		if (isAccountDeleted(error)) return;
		void account.sync.now();
		if (!(error instanceof UnreachableError)) throw error;
		throw new ClaspError(
			'The connection was lost. If the account was deleted, this device will be cleared as soon as it’s back online. If not, try again.',
			{ cause: error },
		);
	}
}
