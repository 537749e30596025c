import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

/** Where Debian's and Homebrew's PostgreSQL keep their sockets. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** A fresh install trusts the OS user on its socket, but may want a password over TCP. */
function localServerUrl(): string {
	const server = `postgres://${encodeURIComponent(userInfo().username)}@localhost/`;
	const folder = SOCKET_FOLDERS.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
	return folder ? `${server}?host=${folder}` : server;
}

/** The database `name` on the server that `DATABASE_URL` names, or else on the local one. */
export function localDatabaseUrl(name: string): string {
	const url = new URL(process.env.DATABASE_URL || localServerUrl());
	url.pathname = `/${name}`;
	return url.href;
}

async function runStatement(url: string, sql: string): Promise<void> {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
	await client.connect();
	try {
		await client.query(sql);
	} finally {
		await client.end();
	}
}

/** A database can only be created or dropped from another one on its server. */
async function administer(url: string, statement: (quotedName: string) => string): Promise<void> {
	const server = new URL(url);
	const name = decodeURIComponent(server.pathname.slice(1));
	server.pathname = '/postgres';
	await runStatement(server.href, statement(pg.escapeIdentifier(name)));
}

/** Creates the database at `url` unless it is there already. */
export async function ensureDatabase(url: string): Promise<void> {
	try {
		await runStatement(url, 'SELECT 1');
	} catch (error) {
		if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
		await administer(
			url,
			(name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
		);
	}
}

export async function dropDatabase(url: string): Promise<void> {
	await administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
