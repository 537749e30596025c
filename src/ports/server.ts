import type {
	AccountNews,
	BlobFields,
	LockName,
	Plan,
	PullReply,
	PushReply,
	PushRequest,
	Session,
	SocialSignIn,
} from '@clasp/contract';

import type { Bytes } from './cryptography';

// Every call rejects with the contract's `ApiError` when the server refuses or its reply makes no
// sense, and with `UnreachableError` when no reply comes.

export class UnreachableError extends Error {
	override readonly name = 'UnreachableError';
}

export interface AuthApi {
	sendCode(email: string): Promise<void>;
	verifyCode(email: string, code: string, deviceName?: string): Promise<Session>;
	/** The names of the OpenID providers that the server is set up for. */
	listProviders(): Promise<string[]>;
	redeemSocialCode(request: SocialSignIn): Promise<Session>;
	refresh(refreshToken: string): Promise<Session>;
	revoke(refreshToken: string): Promise<void>;
	/** Rejects with `account_deleted` if it was. It needs no sign-in. */
	checkAccount(userId: string): Promise<void>;
}

export interface Credentials {
	token(): string;
	/** Gives a token to replace one that got a 401. Rejects if the sign-in is over. */
	renew(refusedToken: string): Promise<string>;
}

export interface SyncApi {
	pull(since: string | null): Promise<PullReply>;
	push(request: PushRequest): Promise<PushReply>;
}

export interface MediaApi {
	/** Resolves once the blob is durable. It can be repeated. */
	upload(fields: BlobFields, bytes: Bytes): Promise<void>;
	download(remoteKey: string): Promise<Bytes>;
	/** Those of these blobs that the server lacks. */
	missing(keys: readonly string[]): Promise<string[]>;
	/** The journal's unsealed blobs that no record names, and those of these that are unsealed. */
	unsealed(journalId: string, keys: readonly string[]): Promise<string[]>;
}

export interface ManagementApi {
	news(): Promise<AccountNews>;
	signOutOthers(): Promise<void>;
	deleteAccount(confirm: string): Promise<void>;
}

/** "Forgot password", for a journal. */
export interface ResetApi {
	sendCode(lock: LockName): Promise<void>;
	start(lock: LockName, code: string): Promise<void>;
	cancel(id: string): Promise<void>;
	/** Resolves only if the reset still stands and its wait is over. */
	confirm(id: string): Promise<void>;
}

/** Calls that carry the bearer token. After a 401, each is repeated once with a renewed token. */
export interface AccountApi {
	readonly sync: SyncApi;
	readonly media: MediaApi;
	readonly management: ManagementApi;
	readonly resets: ResetApi;
	readonly plan: { read(): Promise<Plan> };
}

export interface Server {
	readonly auth: AuthApi;
	connect(credentials: Credentials): AccountApi;
}
