import { sql } from 'drizzle-orm';

import { wrapConnection, type Database } from '@/db/database';
import { migrate } from '@/db/migrate';
import type { Ports } from '@/ports';
import { type Bytes, KEY_BYTES } from '@/ports/cryptography';
import { type SqlConnection, UnreadableDatabaseError } from '@/ports/sql';

import { fromBase64, toBase64 } from '../crypto/base64';
import { forgetKeys } from '../encryption/remembered-keys';
import { erasePin } from '../pin/stored-pin';
import { type AccountFiles, createAccountFiles, removeAccountFiles } from './account-files';
import { inheritedStorage, storageIdOf } from './storage-id';

function databaseName(storageId: string): string {
	return `clasp-${storageId}`;
}

function keyName(storageId: string): string {
	return `device-key.${storageId}`;
}

function fileKeyName(storageId: string): string {
	return `file-key.${storageId}`;
}

async function deviceKey({ secrets, random }: Ports, name: string): Promise<Bytes> {
	const stored = await secrets.get(name);
	if (stored !== null) return fromBase64(stored);
	const key = random.bytes(KEY_BYTES);
	await secrets.set(name, toBase64(key));
	return key;
}

async function connect(ports: Ports, storageId: string): Promise<SqlConnection> {
	const name = databaseName(storageId);
	const key = await deviceKey(ports, keyName(storageId));
	try {
		return await ports.databases.open(name, key);
	} catch (error) {
		if (!(error instanceof UnreadableDatabaseError)) throw error;
		// A phone restored from a backup has the file but not its key. Sync fills a new one.
		await ports.databases.setAside(name);
		return ports.databases.open(name, key);
	}
}

/** Each account has a database of its own, under a key that never leaves the device. */
export async function openAccountDatabase(ports: Ports, storageId: string): Promise<Database> {
	const lock = `database.${storageId}`;
	const connection = await ports.tabs.exclusively(lock, () => connect(ports, storageId));
	const database = wrapConnection(connection, (work) => ports.tabs.exclusively(lock, work));
	try {
		await database.read((queries) => queries.run(sql`PRAGMA secure_delete = ON`));
		await migrate(database);
		return database;
	} catch (error) {
		await database.close();
		throw error;
	}
}

export async function openAccountFiles(ports: Ports, storageId: string): Promise<AccountFiles> {
	const name = fileKeyName(storageId);
	const key = await ports.tabs.exclusively(name, () => deviceKey(ports, name));
	return createAccountFiles(ports, storageId, key);
}

export async function removeAccountStorage(ports: Ports, userId: string): Promise<void> {
	const storageId = await storageIdOf(ports, userId);
	await ports.secrets.remove(keyName(storageId));
	await ports.secrets.remove(fileKeyName(storageId));
	await erasePin(ports, storageId);
	await forgetKeys({ ports, storageId });
	await ports.databases.remove(databaseName(storageId));
	await removeAccountFiles(ports, storageId);
	await inheritedStorage(ports, userId).clear();
}
