import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Ports } from '@/ports';

import { type Account, openAccount } from './account/account';
import { type AccountDeletion, deleteOnServer } from './account/delete-account';
import {
	type EarlierChoice,
	type EarlierJournals,
	findEarlierJournals,
	settleEarlierJournals,
} from './account/earlier-journals';
import { describeError } from './errors';
import { forgetPin } from './pin/forget-pin';
import { loadPreferences, type Preferences } from './preferences';
import { createCredentials } from './session/credentials';
import { wipeDeletedAccounts } from './session/deleted-accounts';
import { requestCode, signInWithCode } from './session/sign-in';
import { beginSignOut, finishSignOut } from './session/sign-out';
import { createSocialSignIn, type SocialSignIn } from './session/social-sign-in';
import { readSession, SESSION_TOPIC } from './session/stored-session';
import type { ReadonlyStore } from './store';
import { createTurns } from './turns';

export type ClientState =
	/** `expiredEmail` names an account whose sign-in ended by itself, and whose journals are kept. */
	| { readonly status: 'signed-out'; readonly expiredEmail: string | null }
	/** Signed in, but nothing opens or syncs until the writer says what becomes of these journals. */
	| { readonly status: 'undecided'; readonly earlier: EarlierJournals }
	| { readonly status: 'signed-in'; readonly account: Account }
	/** Signed in, but the account's database couldn't be opened. */
	| { readonly status: 'failed'; readonly message: string };

export interface Client {
	readonly state: ReadonlyStore<ClientState>;
	readonly preferences: Preferences;
	readonly social: SocialSignIn;
	/** Whether this run of the app has seen its last account deleted. */
	readonly wasDeleted: ReadonlyStore<boolean>;
	sendCode(email: string): Promise<void>;
	signIn(email: string, code: string): Promise<void>;
	/** Removes the account from this device, unsynced changes included. */
	signOut(): Promise<void>;
	/** Ends the sign-in and removes the PIN. The journals stay, for when the writer signs in again. */
	forgetPin(): Promise<void>;
	/** Deletes the account on the server, and then removes it from this device. */
	deleteAccount(account: Account, deletion: AccountDeletion): Promise<void>;
	/** Leaves the `undecided` state. */
	decide(choice: EarlierChoice): Promise<void>;
	/** Tries again to leave the `failed` state. */
	retry(): Promise<void>;
	close(): Promise<void>;
}

const SIGNED_OUT: ClientState = { status: 'signed-out', expiredEmail: null };

/** The whole app without its screens. */
export async function createClient(ports: Ports): Promise<Client> {
	const state = createStore<ClientState>(() => SIGNED_OUT);
	const wasDeleted = createStore(() => false);
	const inTurn = createTurns();

	async function become(next: ClientState): Promise<void> {
		const previous = state.getState();
		state.setState(next, true);
		if (previous.status === 'signed-in') await previous.account.close();
	}

	async function stateForSession(): Promise<ClientState> {
		const session = await readSession(ports);
		if (!session?.tokens)
			return { status: 'signed-out', expiredEmail: session?.user.email ?? null };
		const current = state.getState();
		if (current.status === 'signed-in' && current.account.user.id === session.user.id)
			return current;
		wasDeleted.setState(false);
		const earlier = await findEarlierJournals(ports, session.user);
		if (earlier) return { status: 'undecided', earlier };
		const credentials = createCredentials(ports, {
			userId: session.user.id,
			token: session.tokens.token,
			onExpired: () => void followSession().then(askAfterDeletions),
			// If this fails, the next launch or the next contact takes it up again.
			onDeleted: () => void removeDeleted(session.user.id).catch(noop),
		});
		const account = await openAccount(ports, session.user, ports.server.connect(credentials));
		return { status: 'signed-in', account };
	}

	/** The stored session is the truth that all tabs share; this makes `state` agree with it. */
	function followSession(): Promise<void> {
		return inTurn(async () => {
			const next = await stateForSession().catch((error: unknown): ClientState => ({
				status: 'failed',
				message: describeError(error),
			}));
			if (next !== state.getState()) await become(next);
		});
	}

	async function signOut(): Promise<void> {
		await beginSignOut(ports);
		await followSession();
		await finishSignOut(ports);
	}

	async function removeDeleted(userId: string): Promise<void> {
		// Someone else may have signed in while the request was under way.
		if ((await readSession(ports))?.user.id !== userId) return;
		wasDeleted.setState(true);
		await signOut();
	}

	function askAfterDeletions(): void {
		wipeDeletedAccounts(ports)
			.then(async (hasWiped) => {
				if (!hasWiped) return;
				wasDeleted.setState((await readSession(ports)) === null);
				await followSession();
			})
			.catch(noop);
	}

	await finishSignOut(ports);
	const subscriptions = [
		ports.tabs.onAnnounce(SESSION_TOPIC, () => void followSession()),
		ports.network.onChange((isConnected) => isConnected && askAfterDeletions()),
		ports.lifecycle.onChange((phase) => phase === 'active' && askAfterDeletions()),
	];
	const [preferences] = await Promise.all([loadPreferences(ports), followSession()]);
	askAfterDeletions();

	return {
		state,
		preferences,
		social: createSocialSignIn(ports, followSession),
		wasDeleted,
		sendCode: (email) => requestCode(ports, email),
		async signIn(email, code) {
			await finishSignOut(ports);
			await signInWithCode(ports, email, code);
			await followSession();
		},
		signOut,
		async deleteAccount(account, deletion) {
			await deleteOnServer(account, deletion);
			await removeDeleted(account.user.id);
		},
		async decide(choice) {
			await settleEarlierJournals(ports, choice);
			await followSession();
		},
		forgetPin: () => forgetPin(ports, followSession),
		retry: followSession,
		async close() {
			subscriptions.forEach((cancel) => cancel());
			await inTurn(() => become(SIGNED_OUT));
		},
	};
}
