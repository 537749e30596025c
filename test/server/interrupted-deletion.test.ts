import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startRealServer } from '../support/real-server';
import { withJournal } from './fixtures';

vi.mock('node:fs/promises', { spy: true });

test('photos that outlast the deletion of their account go at the next clean-up', async () => {
	const real = await startRealServer();
	onTestFinished(() => real.close());
	const { days, media, management, pull, session } = await withJournal(real);
	await media.upload(
		{ remoteKey: randomUUID(), journalId: days.id, keyId: null },
		new Uint8Array(9),
	);

	vi.mocked(rm).mockRejectedValueOnce(new Error('The disk is away'));
	await expect(management.deleteAccount('DELETE')).rejects.toMatchObject({ code: 'internal' });
	await expect(pull()).rejects.toMatchObject({ code: 'account_deleted' });
	expect(readdirSync(real.mediaFolder)).toContain(session.user.id);

	await real.advanceDays(0);
	expect(readdirSync(real.mediaFolder)).toEqual(['incoming']);
	expect(await real.dump()).not.toContain(session.user.id);
});
