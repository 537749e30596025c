import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { Secrets } from '@/ports/secrets';

import { random } from './random';

const WRAPPING_KEY = 'wrapping';
const IV_BYTES = 12;
/** The database's key lives here, and must reach the disk before the writing that it opens. */
const DURABLE = { durability: 'strict' } as const;

interface Sealed {
	readonly iv: Uint8Array<ArrayBuffer>;
	readonly ciphertext: ArrayBuffer;
}

interface VaultSchema extends DBSchema {
	keys: { key: string; value: CryptoKey };
	secrets: { key: string; value: Sealed };
}
type Vault = IDBPDatabase<VaultSchema>;

/** Connects for each call, because Safari drops connections that sit in a background tab. */
async function withVault<Result>(work: (vault: Vault) => Promise<Result>): Promise<Result> {
	const vault = await openDB<VaultSchema>('clasp-secrets', 1, {
		upgrade(created) {
			created.createObjectStore('keys');
			created.createObjectStore('secrets');
		},
	});
	return work(vault).finally(() => vault.close());
}

async function wrappingKey(vault: Vault): Promise<CryptoKey> {
	const stored = await vault.get('keys', WRAPPING_KEY);
	if (stored) return stored;

	const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
		'encrypt',
		'decrypt',
	]);
	// Another tab may have stored one meanwhile. Inside one transaction, the first key stands.
	const { store, done } = vault.transaction('keys', 'readwrite', DURABLE);
	const key = (await store.get(WRAPPING_KEY)) ?? fresh;
	await Promise.all([store.put(key, WRAPPING_KEY), done]);
	return key;
}

function cipherFor(name: string, iv: Sealed['iv']): AesGcmParams {
	return { name: 'AES-GCM', iv, additionalData: new TextEncoder().encode(name) };
}

async function read(vault: Vault, name: string): Promise<string | null> {
	const sealed = await vault.get('secrets', name);
	if (!sealed) return null;
	const key = await wrappingKey(vault);
	const bytes = await crypto.subtle.decrypt(cipherFor(name, sealed.iv), key, sealed.ciphertext);
	return new TextDecoder().decode(bytes);
}

async function write(vault: Vault, name: string, value: string): Promise<void> {
	const iv = random.bytes(IV_BYTES);
	const bytes = new TextEncoder().encode(value);
	const ciphertext = await crypto.subtle.encrypt(
		cipherFor(name, iv),
		await wrappingKey(vault),
		bytes,
	);
	const { store, done } = vault.transaction('secrets', 'readwrite', DURABLE);
	await Promise.all([store.put({ iv, ciphertext }, name), done]);
}

async function erase(vault: Vault, name: string): Promise<void> {
	const { store, done } = vault.transaction('secrets', 'readwrite', DURABLE);
	await Promise.all([store.delete(name), done]);
}

/** Values in IndexedDB, sealed with a key that scripts can use but not read. */
export const secrets: Secrets = {
	get: (name) => withVault((vault) => read(vault, name)),
	set: (name, value) => withVault((vault) => write(vault, name, value)),
	remove: (name) => withVault((vault) => erase(vault, name)),
};
