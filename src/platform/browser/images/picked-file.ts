import { wrap } from 'comlink';
import { noop } from 'es-toolkit';

import type { PickedFile, Rendering, RenderPlan } from '@/ports/images';

import { superviseWorker } from '../worker-calls';
import type { RenderFile } from './draw-jpegs';

/** In workers, because expo-image-manipulator's web build resizes on the thread that types. */
function render(file: File, plan: RenderPlan): Promise<Rendering> {
	/** The worker ends with its one job, and takes the decoded picture with it. */
	function renderIn(worker: Worker): Promise<Rendering> {
		const calls = superviseWorker(worker);
		return calls.watch(wrap<RenderFile>(worker)(file, plan)).finally(calls.stop);
	}

	const byBrowser = renderIn(new Worker(new URL('./image-worker', window.location.href)));
	if (!plan.isHeic) return byBrowser;
	// Safari reads HEIC itself. Only the others load the decoder.
	return byBrowser.catch(() =>
		renderIn(new Worker(new URL('./heic-worker', window.location.href))),
	);
}

export function pickedFile(file: File): PickedFile {
	return {
		name: file.name,
		bytes: file.size,
		read: async () => new Uint8Array(await file.arrayBuffer()),
		render: (plan) => render(file, plan),
		discard: noop,
	};
}
