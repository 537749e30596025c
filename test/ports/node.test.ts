import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, test } from 'vitest';

import { createHttpServer } from '@/platform/http';

import { createHardware } from '../support/hardware';
import { createMemoryBiometrics } from '../support/memory-biometrics';
import { nodeCryptography } from '../support/node-cryptography';
import { createNodeDatabases } from '../support/node-databases';
import { providerPagesAnswering } from '../support/provider-pages';
import { CASES, titlesExcept } from './support/cases';
import { createPeer, serve } from './support/peer';
import { samples } from './support/samples';
import { START, WINTER_OFFSET, type World } from './support/world';

const TITLES = titlesExcept(
	// A test sets the offset by hand.
	'clock: summer time',
	// These databases have no key, so that tests can search their files.
	'databases: another key',
);

const folder = mkdtempSync(join(tmpdir(), 'clasp-ports-'));
const peer = createPeer();
const { url, close } = await serve(peer.listener);
afterAll(() => {
	close();
	rmSync(folder, { recursive: true });
});

test.each(TITLES)('%s', (title) => {
	const hardware = Object.assign(
		createHardware(createHttpServer(url), createNodeDatabases(folder)),
		{
			biometrics: createMemoryBiometrics(),
			cryptography: nodeCryptography,
			providerPages: providerPagesAnswering(url, {}),
		},
	);
	const { biometrics, clock, images, notifications } = hardware;
	clock.jump(START - clock.now());
	clock.offsetMinutes = WINTER_OFFSET;
	notifications.permission = 'undetermined';
	const { ports, setPhase } = hardware.launch();

	const world: World = {
		deviceName: /^iPhone$/,
		peer: peer.controls,
		samples,
		pass: async (milliseconds) => clock.advance(milliseconds),
		setOnline: async (isOnline) => hardware.setOnline(isOnline),
		moveTo: async (phase) => setPhase(phase),
		openTab: async () => hardware.launch().ports,
		answerPrompt: async (answer) => void (notifications.answer = answer),
		tray: async () => notifications.shown,
		tapNotification: async () => notifications.tap(),
		async choose(chosen) {
			images.chosen = await Promise.all(
				chosen.map(async (name) => [name, await samples.read(name)]),
			);
		},
		blockCamera: async (problem) => void (images.cameraProblem = problem),
		load: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
		showFace: async (whose) => void (biometrics.recognises = whose === 'writer'),
		enrolFace: async () => biometrics.enrolFace(),
	};
	return CASES[title](ports, world);
});
