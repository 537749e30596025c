import { compact, noop, omit, remove } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { ImageSource, PickedFile, Rendering } from '@/ports/images';

import type { Context } from '../account/context';
import type { Drafts, OpenDraft } from '../entries/drafts';
import type { EntryAddress } from '../entries/read-entry';
import type { ReadonlyStore } from '../store';
import { createTurns } from '../turns';
import { advance, type Batch, discardFrom, type Workshop } from './batch';
import { EntryFullError, roomIn } from './entry-photos';
import { fromPicker, type Incoming, listParked } from './incoming-photos';
import { pickFiles, pickForEntry, recoverPick } from './pick-files';
import { preparePhoto } from './prepare-photo';

/** How adding photos to one entry is going, or went. */
export interface IntakeReport extends EntryAddress {
	readonly done: number;
	readonly total: number;
	readonly problems: readonly unknown[];
	/** The files were picked before the app was last ended. */
	readonly isRecovered: boolean;
}

/** Takes picked files into entries. It outlasts the editor, and a lock. */
export interface PhotoIntake {
	/** By entry. One that has something to tell stays until it is dismissed. */
	readonly reports: ReadonlyStore<Readonly<Record<string, IntakeReport>>>;
	/** What goes wrong in this and in `add` is put in the entry's report. */
	pick(draft: OpenDraft, source: ImageSource): Promise<void>;
	add(address: EntryAddress, files: readonly PickedFile[]): Promise<void>;
	/** Null if the writer chose none. */
	pickCover(source: ImageSource): Promise<Rendering | null>;
	dismiss(address: EntryAddress): void;
	/** Drops the files still to be added. */
	cancel(address: EntryAddress): void;
	stop(): void;
}

const BLANK = { done: 0, total: 0, problems: [], isRecovered: false };

export function startPhotoIntake(context: Context, drafts: Drafts): PhotoIntake {
	const reports = createStore<Readonly<Record<string, IntakeReport>>>(() => ({}));
	const batches = new Map<string, Batch>();
	const sleepers: (() => void)[] = [];
	const wake = (): void => sleepers.splice(0).forEach((resolve) => resolve());
	const workshop: Workshop = {
		context,
		drafts,
		inTurn: createTurns(),
		nextWake: () => new Promise((resolve) => sleepers.push(resolve)),
	};

	function update(
		{ journalId, entryId }: EntryAddress,
		change: (report: IntakeReport) => Partial<IntakeReport>,
	): void {
		const report = reports.getState()[entryId] ?? { ...BLANK, journalId, entryId };
		reports.setState({ [entryId]: { ...report, ...change(report) } });
	}

	function settle(address: EntryAddress, count: number, problem: unknown): void {
		update(address, ({ done, problems }) => ({
			done: done + count,
			problems: compact([...problems, problem]),
		}));
	}

	function dismiss(address: EntryAddress): void {
		if (batches.has(address.entryId)) update(address, () => ({ problems: [] }));
		else reports.setState(omit(reports.getState(), [address.entryId]), true);
	}

	async function run(batch: Batch): Promise<void> {
		const { address, waiting } = batch;
		batches.set(address.entryId, batch);
		while (waiting.length > 0) await advance(workshop, batch);
		if (batches.get(address.entryId) !== batch) return;
		batches.delete(address.entryId);
		const report = reports.getState()[address.entryId];
		if (report?.problems.length === 0 && !report.isRecovered) dismiss(address);
	}

	async function add(
		{ journalId, entryId }: EntryAddress,
		files: readonly Incoming[],
		isRecovered = false,
	): Promise<void> {
		if (files.length === 0) return;
		const address = { journalId, entryId };
		const running = batches.get(entryId);
		update(address, ({ done, total }) => ({
			done: running ? done : 0,
			total: (running ? total : 0) + files.length,
			isRecovered,
		}));
		if (running) running.waiting.push(...files);
		else
			await run({
				address,
				waiting: [...files],
				onSettled: (count, problem) => settle(address, count, problem),
			});
	}

	function cancel(address: EntryAddress): void {
		const batch = batches.get(address.entryId);
		if (batch) discardFrom(batch);
		batches.delete(address.entryId);
		dismiss(address);
		wake();
	}

	const stopWatching = context.changes.subscribe((source) => {
		if (source !== 'edit') wake();
	});
	recoverPick(context)
		.then((pick) => pick && add(pick.address, pick.files.map(fromPicker), true))
		.catch(noop);
	listParked(context)
		.then((parked) => parked.forEach(({ address, photo }) => void add(address, [photo], true)))
		.catch(noop);

	return {
		reports,
		add: (address, files) => add(address, files.map(fromPicker)),
		dismiss,
		cancel,
		async pick(draft, source) {
			const address = { journalId: draft.journalId, entryId: draft.entryId };
			const room = roomIn(draft) - (batches.get(address.entryId)?.waiting.length ?? 0);
			dismiss(address);
			if (room <= 0) return settle(address, 0, new EntryFullError());
			return pickForEntry(context, address, source, room).then(
				(files) => add(address, files.map(fromPicker)),
				(error: unknown) => settle(address, 0, error),
			);
		},
		async pickCover(source) {
			const [file] = await pickFiles(context, source, 1);
			return file ? workshop.inTurn(() => preparePhoto(file)).finally(file.discard) : null;
		},
		stop() {
			stopWatching();
			for (const { address, waiting } of batches.values()) {
				// The next launch takes these up again.
				remove(waiting, ({ isParked }) => isParked);
				cancel(address);
			}
		},
	};
}
