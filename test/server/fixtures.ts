import { randomUUID } from 'node:crypto';

import {
	type EntryData,
	type JournalData,
	type PulledRecord,
	pulledRecordSchema,
} from '@clasp/contract';
import { afterAll, beforeAll, describe } from 'vitest';

import type { Server } from '@/ports/server';

import { createMemoryServer } from '../support/memory-server';
import { startRealServer } from '../support/real-server';

export interface Target {
	server: Server;
	lastCode(email: string): string;
	advanceDays(days: number): void | Promise<void>;
	backup(): unknown;
	restore(backup: unknown): void | Promise<void>;
	expireTokens(): void | Promise<void>;
	revokeSessions(): void | Promise<void>;
	records(email: string): PulledRecord[] | Promise<PulledRecord[]>;
	close?(): Promise<void>;
}

/** Runs the same tests against the real server and the one in memory. */
export function describeBothServers(title: string, define: (target: Target) => void) {
	describe.each([
		['in memory', createMemoryServer],
		['on PostgreSQL', startRealServer],
	])(`${title}, %s`, (_name, start) => {
		const target = {} as Target;
		beforeAll(async () => void Object.assign(target, await start()));
		afterAll(() => target.close?.());
		define(target);
	});
}

const TIME = '2001-02-03T04:05:06.000Z';
const times = { createdAt: TIME, updatedAt: TIME };

export const newEmail = () => `${randomUUID()}@example.com`;
export const wrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

function newRecord<Data>(kind: string, data: Data) {
	return {
		kind,
		id: randomUUID(),
		version: 1,
		baseVersion: 0,
		changeId: randomUUID(),
		deletedAt: null,
		data,
	};
}

export function journal(data: Partial<JournalData> = {}) {
	return newRecord<JournalData>('journal', {
		title: 'Days',
		coverType: 'preset',
		coverPreset: 0,
		coverPhoto: null,
		protection: 'none',
		passwordVerifier: null,
		keyId: null,
		kdf: null,
		kdfSalt: null,
		wrappedKey: null,
		retiredKeys: [],
		mediaKeys: [],
		...times,
		...data,
	});
}

export function encryption() {
	const kdf = { name: 'argon2id', memoryKiB: 65536, passes: 3, lanes: 1 } as const;
	return {
		protection: 'encrypted' as const,
		keyId: randomUUID(),
		kdf,
		kdfSalt: 'c2FsdA==',
		wrappedKey: 'a2V5',
	};
}

export function entry(journalId: string, data: Partial<EntryData> = {}) {
	return newRecord<EntryData>('entry', {
		journalId,
		entryDate: TIME,
		keyId: null,
		mediaKeys: [],
		title: '',
		body: 'Rain all day.',
		tags: [],
		photos: [],
		utcOffsetMinutes: null,
		...times,
		...data,
	});
}

export function edited<T extends { version: number; data: object | null }>(
	record: T,
	data: object = {},
) {
	const { version } = record;
	return {
		...record,
		version: version + 1,
		baseVersion: version,
		changeId: randomUUID(),
		data: { ...record.data, ...data },
	};
}

export function deleted<T extends { id: string; version: number; data: object | null }>(record: T) {
	return { ...(edited(record) as { id: string; version: number }), deletedAt: TIME, data: null };
}

/** A signed-in device that speaks the protocol and keeps no records. */
export async function signIn(
	target: Pick<Target, 'server' | 'lastCode'>,
	email = newEmail(),
	deviceName?: string,
) {
	const { auth } = target.server;
	await auth.sendCode(email);
	let session = await auth.verifyCode(email, target.lastCode(email), deviceName);
	const credentials = {
		token: () => session.token,
		renew: async () => (session = await auth.refresh(session.refreshToken)).token,
	};
	const { sync, ...apis } = target.server.connect(credentials);

	async function pull(since: string | null = null) {
		const reply = await sync.pull(since);
		return { ...reply, records: pulledRecordSchema.array().parse(reply.records) };
	}

	async function pullAll(since: string | null = null) {
		let page = await pull(since);
		const records = page.records;
		while (page.remaining > 0) {
			page = await pull(page.cursor);
			records.push(...page.records);
		}
		return { records, cursor: page.cursor };
	}

	const push = (records: unknown[], since?: string) => sync.push({ since, records });
	return { email, session, credentials, pull, pullAll, push, ...apis };
}

/** A new account that holds one journal, and a cursor that has seen it. */
export async function withJournal(
	target: Pick<Target, 'server' | 'lastCode'>,
	data: Partial<JournalData> = {},
) {
	const device = await signIn(target);
	const days = journal(data);
	await device.push([days]);
	return { ...device, days, cursor: (await device.pull()).cursor };
}

export const ids = (records: readonly { id: string | null }[]) => records.map(({ id }) => id);

export function post(url: string, body: unknown, headers: Record<string, string> = {}) {
	return fetch(url, {
		method: 'POST',
		headers: { 'content-type': 'application/json', ...headers },
		body: typeof body === 'string' ? body : JSON.stringify(body),
	});
}
