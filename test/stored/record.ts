import { cpSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { execa } from 'execa';

import { choosePin } from '@/services/pin/pin-settings';
import { saveReminder } from '@/services/reminders/reminders';

import { recordCalls } from '../support/faults';
import { syncPhotos, writeWithPhoto } from '../support/photos';
import { encrypted, NONE, password } from '../support/protection';
import { startRealServer } from '../support/real-server';
import { buildIndex } from '../support/search';
import { deviceIn, scratchFolder, STORED, WRITER } from './stored-data';

const output = join(STORED, process.env.npm_package_version);
if (existsSync(output))
	throw new Error('This version is recorded. Raise it in package.json first.');
mkdirSync(join(output, 'device'), { recursive: true });

const server = await startRealServer();
const scratch = scratchFolder();
const [kept, other] = [deviceIn(join(output, 'device'), server), deviceIn(scratch, server)];
const fileWrites = recordCalls(kept, 'files.write');
for (const device of [kept, other]) await (await device.launch()).signIn(WRITER.email);

const protections = {
	Open: NONE,
	Locked: password(WRITER.password),
	Sealed: encrypted(WRITER.passphrase),
};
for (const [title, protection] of Object.entries(protections)) {
	kept.hardware.clock.jump(1000);
	const journalId = await kept.startJournal(title);
	await kept.protect(journalId, protection);
	const entry = await writeWithPhoto(kept, journalId, title);
	await kept.edit(entry, `${title} 海边 🌊`, { title, tags: ['sea'], utcOffsetMinutes: 345 });
}

const [open] = await kept.journals();
const contested = await kept.write(open.id, 'first');
await syncPhotos(kept, other);
await other.edit(contested, 'theirs');
await kept.edit(contested, 'mine');
await syncPhotos(other, kept);

kept.hardware.setOnline(false);
await writeWithPhoto(kept, open.id, 'unsent');
await saveReminder(kept.account, {
	time: '21:00',
	weekdays: [1, 3],
	message: 'Write',
	enabled: true,
});
await choosePin(kept.account, WRITER.pin);
await buildIndex(kept);
for (const device of [kept, other]) await device.client.close();

const files = fileWrites.map(({ args: [folder, name, bytes] }) => [
	folder,
	name,
	Buffer.from(bytes).toString('base64'),
]);
const rest = { recordedAt: new Date(), secrets: [...kept.hardware.secrets], files };
writeFileSync(join(output, 'device.json'), JSON.stringify(rest, null, '\t'));
const dump = await execa('pg_dump', [
	'--inserts',
	'--no-owner',
	'--no-privileges',
	server.databaseUrl,
]);
// Comments, and the commands that only psql understands, are left out.
writeFileSync(join(output, 'server.sql'), dump.stdout.replace(/^(--.*|\\.*|)\n/gm, ''));
cpSync(server.mediaFolder, join(output, 'media'), { recursive: true });

await server.close();
rmSync(scratch, { recursive: true });
