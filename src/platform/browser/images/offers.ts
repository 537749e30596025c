import type { Cancel } from '@/ports/cancel';
import type { OfferListener } from '@/ports/images';

import { pickedFile } from './picked-file';

function hasFiles(data: DataTransfer | null): data is DataTransfer {
	return data?.types.includes('Files') ?? false;
}

/** Word processors and spreadsheets copy a picture of the text along with the text. */
function isRichText(data: DataTransfer | null): boolean {
	return ['text/plain', 'text/html'].every((type) => data?.types.includes(type));
}

export function onOffer({ onFiles, onHover }: OfferListener): Cancel {
	const listening = new AbortController();
	/** A drag enters each element before it leaves the last. */
	let depth = 0;

	function on<Name extends keyof WindowEventMap>(
		name: Name,
		listener: (event: WindowEventMap[Name]) => void,
	): void {
		window.addEventListener(name, listener, { capture: true, signal: listening.signal });
	}

	function setDepth(next: number): void {
		depth = Math.max(0, next);
		onHover(depth > 0);
	}

	function take(event: Event, data: DataTransfer | null): void {
		if (!hasFiles(data)) return;
		event.preventDefault();
		onFiles(Array.from(data.files, pickedFile));
	}

	on('paste', (event) => {
		if (!isRichText(event.clipboardData)) take(event, event.clipboardData);
	});
	on('dragenter', ({ dataTransfer }) => setDepth(hasFiles(dataTransfer) ? depth + 1 : 0));
	on('dragleave', () => setDepth(depth - 1));
	on('dragover', (event) => {
		if (hasFiles(event.dataTransfer)) event.preventDefault();
	});
	on('drop', (event) => {
		setDepth(0);
		take(event, event.dataTransfer);
	});
	return () => listening.abort();
}
