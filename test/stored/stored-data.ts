import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Device } from '../support/device';
import { createHardware } from '../support/hardware';
import { nodeCryptography } from '../support/node-cryptography';
import { createNodeDatabases } from '../support/node-databases';

/** Holds a folder for each release, with what that release wrote. None is ever changed. */
export const STORED = join(import.meta.dirname, '../fixtures/stored');

export const WRITER = {
	email: 'writer@example.com',
	pin: '2468',
	password: 'open sesame',
	passphrase: 'the tide comes in at noon',
};

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'clasp-stored-'));

/** With Argon2id at its full cost, as a release has it. */
export function deviceIn(folder: string, backend) {
	const hardware = createHardware(backend.server, createNodeDatabases(folder));
	hardware.cryptography = nodeCryptography;
	return new Device(hardware, backend);
}
