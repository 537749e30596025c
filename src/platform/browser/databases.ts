import { hex } from '@scure/base';
import { wrap } from 'comlink';
import { attempt, retry } from 'es-toolkit';

import { type Databases, type SqlConnection, UnreadableDatabaseError } from '@/ports/sql';
import type { Tabs } from '@/ports/tabs';

import {
	databaseFileName,
	type DatabaseFolder,
	manageDatabaseFiles,
} from '../common/database-files';
import type { OpenInWorker } from './sqlite-worker';
import { superviseWorker, type WorkerCalls } from './worker-calls';

/** A stopped worker's files stay locked for up to a few seconds. */
const UNTIL_RELEASED = { retries: 100, delay: 50 };

function releaseTopic(file: string): string {
	return `release-file:${file}`;
}

interface SqliteWorker {
	readonly worker: Worker;
	readonly calls: WorkerCalls;
}

function startWorker(): SqliteWorker {
	const worker = new Worker(new URL('./sqlite-worker', window.location.href));
	return { worker, calls: superviseWorker(worker) };
}

/** Each connection has a worker of its own, so closing it also drops its key and cached pages. */
async function openInWorker(
	{ worker, calls }: SqliteWorker,
	file: string,
	key: Uint8Array,
	tabs: Tabs,
): Promise<SqlConnection> {
	const stopListening = tabs.onAnnounce(releaseTopic(file), stop);

	function stop(): void {
		stopListening();
		calls.stop();
	}

	try {
		const remote = await calls.watch(wrap<OpenInWorker>(worker)(file, hex.encode(key)));
		if (!remote) throw new UnreadableDatabaseError('The key does not open this database');
		return {
			query: (sql, params) => calls.watch(remote.query(sql, params)),
			runEach: (sql, paramLists) => calls.watch(remote.runEach(sql, paramLists)),
			async close() {
				if (calls.isRunning()) await calls.watch(remote.close()).finally(stop);
			},
		};
	} catch (error) {
		stop();
		throw error;
	}
}

function createPrivateFolder(tabs: Tabs): DatabaseFolder {
	/** A file can't be moved or deleted while another tab has it open. */
	async function takeOver(
		file: string,
		change: (root: FileSystemDirectoryHandle) => Promise<void>,
	): Promise<void> {
		tabs.announce(releaseTopic(file));
		const root = await navigator.storage.getDirectory();
		await retry(() => change(root), UNTIL_RELEASED);
	}

	return {
		list: async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()),
		rename: (file, newName) =>
			takeOver(file, async (root) => (await root.getFileHandle(file)).move(root, newName)),
		remove: (file) => takeOver(file, (root) => root.removeEntry(file)),
	};
}

export function createDatabases(tabs: Tabs): Databases {
	// SQLite loads while the app starts, or while the writer signs in. No screen could tell of a
	// refusal yet, so that is left for `open` to meet again.
	const [, early] = attempt(startWorker);
	const spares = [early];
	return {
		...manageDatabaseFiles(createPrivateFolder(tabs)),
		async open(name, key) {
			// Otherwise the browser may evict unsynced writing. Firefox asks the writer, so don't wait.
			void navigator.storage.persist();
			const spare = spares.pop();
			const own = spare?.calls.isRunning() ? spare : startWorker();
			return openInWorker(own, databaseFileName(name), key, tabs);
		},
	};
}
