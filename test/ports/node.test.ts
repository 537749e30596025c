import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import vectors from '../fixtures/vectors.json';
import { createHardware } from '../support/hardware';
import { createMemoryServer } from '../support/memory-server';
import { nodeCryptography } from '../support/node-cryptography';
import { createNodeDatabases } from '../support/node-databases';
import { recomputeWith } from './known-answers';
import { keylessCases } from './storage-cases';

const folder = mkdtempSync(join(tmpdir(), 'clasp-ports-'));
const { ports } = createHardware(createMemoryServer().server, createNodeDatabases(folder)).launch();
afterAll(() => rmSync(folder, { recursive: true }));

test.each(Object.entries(keylessCases))('%s', (_, check) => check(ports));

test('cryptography gives the known answers', async () => {
	expect(await recomputeWith(nodeCryptography, vectors)).toEqual(vectors);
});
