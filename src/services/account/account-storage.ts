import { sql } from 'drizzle-orm';

import { createDatabase, type Database } from '@/db/database';
import { migrate } from '@/db/migrate';
import type { Ports } from '@/ports';
import { type Bytes, KEY_BYTES } from '@/ports/cryptography';
import { type SqlConnection, UnreadableDatabaseError } from '@/ports/sql';

import { fromBase64, toBase64 } from '../crypto/base64';
import { forgetKeys } from '../encryption/remembered-keys';
import { erasePin } from '../pin/stored-pin';
import { type AccountFiles, createAccountFiles, removeAccountFiles } from './account-files';

function databaseName(userId: string): string {
	return `clasp-${userId}`;
}

function keyName(userId: string): string {
	return `device-key.${userId}`;
}

function fileKeyName(userId: string): string {
	return `file-key.${userId}`;
}

async function deviceKey({ secrets, random }: Ports, name: string): Promise<Bytes> {
	const stored = await secrets.get(name);
	if (stored !== null) return fromBase64(stored);
	const key = random.bytes(KEY_BYTES);
	await secrets.set(name, toBase64(key));
	return key;
}

async function connect(ports: Ports, userId: string): Promise<SqlConnection> {
	const name = databaseName(userId);
	const key = await deviceKey(ports, keyName(userId));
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
export async function openAccountDatabase(ports: Ports, userId: string): Promise<Database> {
	const lock = `database.${userId}`;
	const connection = await ports.tabs.exclusively(lock, () => connect(ports, userId));
	const database = createDatabase(connection, (work) => ports.tabs.exclusively(lock, work));
	try {
		await database.read((queries) => queries.run(sql`PRAGMA secure_delete = ON`));
		await migrate(database);
		return database;
	} catch (error) {
		await database.close();
		throw error;
	}
}

export async function openAccountFiles(ports: Ports, userId: string): Promise<AccountFiles> {
	const name = fileKeyName(userId);
	const key = await ports.tabs.exclusively(name, () => deviceKey(ports, name));
	return createAccountFiles(ports, userId, key);
}

export async function removeAccountStorage(ports: Ports, userId: string): Promise<void> {
	await ports.secrets.remove(keyName(userId));
	await ports.secrets.remove(fileKeyName(userId));
	await erasePin(ports, userId);
	await forgetKeys({ ports, user: { id: userId } });
	await ports.databases.remove(databaseName(userId));
	await removeAccountFiles(ports, userId);
}
