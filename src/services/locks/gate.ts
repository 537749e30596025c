import { createStore } from 'zustand/vanilla';

import type { JournalKey, Keyring } from '../crypto/journal-key';
import { ClaspError } from '../errors';
import type { ReadonlyStore } from '../store';
import type { JournalLock } from './journal-lock';

/** Leave to read one journal. Nothing turns stored entries into text without one. */
export interface Pass {
	readonly journalId: string;
	/** Names the protection that it was given under. It lapses when that changes. */
	readonly lockId: string;
	readonly isProtected: boolean;
	readonly keys: Keyring;
	/** What new writing is sealed with, if the journal is encrypted. */
	readonly sealingKey: JournalKey | null;
}

export interface Locked {
	readonly journalIds: ReadonlySet<string>;
	/** Goes up whenever a journal locks. What was read under an earlier count may hold its writing. */
	readonly lockings: number;
}

/** Knows which journals are open in this tab, and holds their keys, in memory only. */
export interface Gate {
	/** The journals that a password or a passphrase has opened, by id. */
	readonly unlocked: ReadonlyStore<ReadonlyMap<string, Pass>>;
	readonly locked: ReadonlyStore<Locked>;
	/** Null while the journal is locked. */
	passFor(lock: JournalLock): Pass | null;
	admit(lock: JournalLock): Pass;
	open(lock: JournalLock, keys: Keyring): void;
	/** Locks the journals whose passes fit, or all. Open editors still save what was typed. */
	close(fits?: (pass: Pass) => boolean): void;
	/** Catches up with protection that was set, changed or removed elsewhere. */
	review(locks: readonly JournalLock[]): void;
}

export class JournalLockedError extends ClaspError {
	override readonly name = 'JournalLockedError';

	constructor() {
		super('This journal is locked.');
	}
}

export const NO_KEYS: Keyring = new Map();

export function lockIdOf({ protection, isDisputed }: JournalLock): string {
	return [
		protection.passwordVerifier,
		protection.keyId,
		protection.wrappedKey,
		isDisputed,
	].join();
}

function passOf(lock: JournalLock, keys: Keyring): Pass {
	const { keyId } = lock.protection;
	// Opened by an earlier passphrase, it seals with that one's key, and the writing stays on the device.
	const [opener = null] = keys.values();
	const sealingKey = keyId === null ? null : (keys.get(keyId) ?? opener);
	const isProtected = lock.protection.protection !== 'none';
	return { journalId: lock.journal.id, lockId: lockIdOf(lock), isProtected, keys, sealingKey };
}

export function createGate(): Gate {
	const unlocked = createStore<ReadonlyMap<string, Pass>>(() => new Map());
	const locked = createStore<Locked>(() => ({ journalIds: new Set(), lockings: 0 }));
	const lockedIds = (): string[] => [...locked.getState().journalIds];

	function markLocked(ids: readonly string[]): void {
		locked.setState(({ journalIds, lockings }) => ({
			journalIds: new Set(ids),
			lockings: ids.every((id) => journalIds.has(id)) ? lockings : lockings + 1,
		}));
	}

	function withdraw(fits: (pass: Pass) => boolean): void {
		const kept = [...unlocked.getState()].filter(([, pass]) => !fits(pass));
		if (kept.length < unlocked.getState().size) unlocked.setState(new Map(kept), true);
	}

	function passFor(lock: JournalLock): Pass | null {
		const pass = unlocked.getState().get(lock.journal.id);
		if (pass?.lockId === lockIdOf(lock)) return pass;
		return lock.protection.protection === 'none' ? passOf(lock, NO_KEYS) : null;
	}

	return {
		unlocked,
		locked,
		passFor,
		admit(lock) {
			const pass = passFor(lock);
			if (!pass) throw new JournalLockedError();
			return pass;
		},
		open(lock, keys) {
			markLocked(lockedIds().filter((id) => id !== lock.journal.id));
			unlocked.setState(
				new Map(unlocked.getState()).set(lock.journal.id, passOf(lock, keys)),
				true,
			);
		},
		close(fits = () => true) {
			const closing = [...unlocked.getState().values()].filter(
				(pass) => pass.isProtected && fits(pass),
			);
			markLocked([...lockedIds(), ...closing.map((pass) => pass.journalId)]);
			withdraw(fits);
		},
		review(locks) {
			const valid = locks.map(passFor);
			markLocked(locks.filter((lock) => !passFor(lock)).map(({ journal }) => journal.id));
			withdraw((pass) => !valid.includes(pass));
		},
	};
}
