import { createStore } from 'zustand/vanilla';

import type { Context } from '../account/context';
import { deriveVerifier } from '../crypto/verifier';
import { ClaspError } from '../errors';
import { lockJournal } from '../locks/relock';
import { createTries, type Tries } from '../locks/tries';
import type { ReadonlyStore } from '../store';
import { erasePin, pinName, pinSlot, pinTriesSlot, type StoredPin } from './stored-pin';

const LOCK_TOPIC = 'lock-app';

export interface AppLockState {
	readonly pin: StoredPin | null;
	readonly isLocked: boolean;
}

/** The PIN over the whole app. Tabs share the PIN and its tries, and each is unlocked by itself. */
export interface AppLock {
	readonly state: ReadonlyStore<AppLockState>;
	readonly tries: Tries;
	/** One counted try. Rejects with `IncorrectPinError` or `LockedOutError`. */
	readonly check: (digits: string) => Promise<void>;
	/** Opens the app once `prove` resolves, unless the writer has left in the meantime. */
	unlockBy(prove: () => Promise<void>): Promise<void>;
	/** Locks the app and every journal, in every tab. */
	lockNow(): void;
	update(change: (current: StoredPin | null) => StoredPin | null): Promise<void>;
	stop(): void;
}

export class IncorrectPinError extends ClaspError {
	override readonly name = 'IncorrectPinError';

	constructor() {
		super('Incorrect PIN');
	}
}

export async function startAppLock(context: Context): Promise<AppLock> {
	const { ports, storageId, presence } = context;
	const { tabs } = ports;
	const name = pinName(storageId);
	const slot = pinSlot(ports, storageId);
	const first = await slot.read();
	const state = createStore<AppLockState>(() => ({ pin: first, isLocked: first !== null }));
	const tries = createTries(ports, { name, ...pinTriesSlot(ports, storageId) });
	let lockings = 0;

	function lock(): void {
		lockings += 1;
		state.setState(({ pin }) => ({ isLocked: pin !== null }));
	}

	/** A tab that was opened with one PIN, or none, doesn't stay open under another. */
	async function followOtherTab(): Promise<void> {
		const pin = await tabs.exclusively(name, () => slot.read());
		state.setState((known) => ({
			pin,
			isLocked: pin !== null && (known.isLocked || pin.pinHash !== known.pin?.pinHash),
		}));
	}

	async function isPin(digits: string): Promise<true | null> {
		const pin = await slot.read();
		return (pin && (await deriveVerifier(ports, digits, pin.pinSalt)) === pin.pinHash) || null;
	}

	const subscriptions = [
		tabs.onAnnounce(name, () => void followOtherTab().catch(lock)),
		tabs.onAnnounce(LOCK_TOPIC, lock),
		presence.onAbsence((milliseconds) => {
			if (milliseconds >= 1000 * (state.getState().pin?.timeoutSec ?? 0)) lock();
		}),
	];

	return {
		state,
		tries,
		async check(digits) {
			if (!(await tries.attempt(() => isPin(digits)))) throw new IncorrectPinError();
		},
		async unlockBy(prove) {
			const before = lockings;
			await prove();
			if (lockings === before) state.setState({ isLocked: false });
		},
		lockNow() {
			lock();
			tabs.announce(LOCK_TOPIC);
			lockJournal(context);
		},
		update: (change) =>
			tabs.exclusively(name, async () => {
				const pin = change(await slot.read());
				await (pin ? slot.write(pin) : erasePin(ports, storageId));
				state.setState({ pin });
				tabs.announce(name);
			}),
		stop() {
			subscriptions.forEach((cancel) => cancel());
			tries.stop();
		},
	};
}
