import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';

import { dismissNotice, listNotices } from '@/services/sync/notices';

import { Device } from './device';
import { createHardware, type Interceptor, passThrough } from './hardware';
import { createMemoryServer, type MemoryServer } from './memory-server';
import { createNodeDatabases } from './node-databases';
import { startRealServer } from './real-server';

type RealServer = Awaited<ReturnType<typeof startRealServer>>;
type Backend = MemoryServer | RealServer;
export type Story = Awaited<ReturnType<typeof beginStory>>;

export async function syncInTurn(...devices: Device[]) {
	for (const device of devices) await device.sync();
}

/** One writer with two devices, A and B, that both hold an empty journal. */
export async function beginStory(backend: Backend = createMemoryServer()) {
	const email = `${crypto.randomUUID()}@example.com`;

	async function addDevice(intercept: Interceptor = passThrough) {
		const folder = mkdtempSync(join(tmpdir(), 'clasp-device-'));
		const hardware = createHardware(backend.server, createNodeDatabases(folder));
		hardware.intercept = intercept;
		const device = await new Device(hardware, backend).launch();
		onTestFinished(async () => {
			await device.kill();
			rmSync(folder, { recursive: true });
		});
		await device.signIn(email);
		return Object.assign(device, { folder });
	}

	async function addTab(device: Device) {
		const tab = await new Device(device.hardware, backend).launch();
		onTestFinished(() => tab.kill());
		await tab.sync();
		return tab;
	}

	const a = await addDevice();
	const b = await addDevice();
	const journalId = await a.startJournal();
	await syncInTurn(a, b);
	// A has been told that B signed in.
	for (const { id } of await listNotices(a.account)) await dismissNotice(a.account, id);
	return { backend, email, a, b, journalId, addDevice, addTab };
}

/** Tells the same stories against the in-memory server and against the real one on PostgreSQL. */
export function onBothServers(title: string, tell: (begin: () => Promise<Story>) => void) {
	describe(`${title}, in memory`, () => tell(beginStory));
	describe(`${title}, on PostgreSQL`, () => {
		let real: RealServer;
		beforeAll(async () => void (real = await startRealServer()));
		afterAll(() => real.close());
		tell(() => beginStory(real));
	});
}
