import { commitEdit, type Context } from '../account/context';
import type { Keyring } from '../crypto/journal-key';
import { hasOffProof } from '../crypto/retired-keys';
import { missingKeys } from '../encryption/missing-keys';
import { rememberKey } from '../encryption/remembered-keys';
import { pardonIfTurnedOff } from '../encryption/unsealed-arrivals';
import { currentKeyOf } from '../journals/protection';
import { addNotice } from '../sync/notices';
import { replaceProtection } from './change-protection';
import {
	checkSecret,
	IncorrectSecretError,
	keysOpenedBy,
	type ProvenLock,
	reloadLock,
} from './check-secret';
import { NO_KEYS } from './gate';
import { hasCurrentKey, requireLock, writeGuard } from './journal-lock';

/** Those of the other keys still in use that `secret` opens too. */
async function moreKeys(context: Context, proven: ProvenLock, secret: string): Promise<Keyring> {
	let { keys } = proven;
	for (const wrapped of await context.database.read((queries) =>
		missingKeys(queries, proven, keys),
	)) {
		if (keys.has(wrapped.keyId)) continue;
		// A damaged key mustn't keep the writer from what the others open.
		const opened = await keysOpenedBy(context, proven, { secret, wrapped }).catch(
			() => NO_KEYS,
		);
		keys = new Map([...keys, ...opened]);
	}
	return keys;
}

/** Encryption ends only on proof from someone who held the key. Without it, it goes back on. */
async function settleDispute(context: Context, proven: ProvenLock, secret: string): Promise<void> {
	const { id, data } = proven.journal;
	const key = proven.keys.get(proven.protection.keyId ?? '');
	if (key && data.keyId === null && (await hasOffProof(key, data.retiredKeys))) {
		await commitEdit(context, async (queries) => {
			await reloadLock(queries, proven);
			await writeGuard(queries, id, { heldKey: null });
			const lock = await requireLock(queries, id);
			await pardonIfTurnedOff(queries, lock, proven.keys);
			context.gate.open(lock, proven.keys);
		});
		return rememberKey(context, id, null);
	}
	await replaceProtection(context, proven, { kind: 'encrypted', secret });
	const message = `The server’s copy of “${data.title}” had lost its encryption or gone back to an old key, so it has been encrypted again.`;
	await commitEdit(context, (queries) => addNotice(queries, message));
}

/** Opens a journal until it is locked again. Rejects with `IncorrectSecretError` or `LockedOutError`. */
export async function unlockJournal(
	context: Context,
	journalId: string,
	secret: string,
): Promise<void> {
	const checked = await checkSecret(context, journalId, secret);
	const proven = { ...checked, keys: await moreKeys(context, checked, secret) };
	if (hasCurrentKey(proven, proven.keys)) {
		if (proven.isDisputed) return settleDispute(context, proven, secret);
		await rememberKey(context, journalId, currentKeyOf(proven.protection));
	}
	await context.database.read(async (queries) =>
		context.gate.open(await reloadLock(queries, proven), proven.keys),
	);
}

/** For entries still sealed under an earlier passphrase, in a journal that is already open. */
export async function enterEarlierPassphrase(
	context: Context,
	journalId: string,
	secret: string,
): Promise<void> {
	const { database, gate, tries } = context;
	const lock = await database.read((queries) => requireLock(queries, journalId));
	const { keys } = gate.admit(lock);
	const widened = await tries.of(journalId).attempt(async () => {
		const result = secret === '' ? keys : await moreKeys(context, { ...lock, keys }, secret);
		return result.size > keys.size ? result : null;
	});
	if (!widened) throw new IncorrectSecretError();
	gate.admit(lock);
	gate.open(lock, widened);
}
