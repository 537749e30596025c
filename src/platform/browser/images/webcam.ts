import { millisecondsInMinute } from 'date-fns/constants';

import type { CameraProblem } from '@/ports/images';

/** Shorter than the idle time after which the app locks. */
const LONGEST_OPEN_MS = 5 * millisecondsInMinute;
const SHARPEST = { width: { ideal: 2048 }, height: { ideal: 1536 } };

function element<Tag extends keyof HTMLElementTagNameMap>(
	tag: Tag,
	properties: Partial<HTMLElementTagNameMap[Tag]>,
	...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
	const made = Object.assign(document.createElement(tag), properties);
	made.append(...children);
	return made;
}

async function snapshot(video: HTMLVideoElement): Promise<File> {
	const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
	canvas.getContext('2d')?.drawImage(video, 0, 0);
	return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 })], 'Photo');
}

/** A computer has no camera screen of its own to open. This one is styled in global.css. */
async function showViewfinder(stream: MediaStream): Promise<File[]> {
	const shutter = element('button', { value: 'take', disabled: true }, 'Take photo');
	const video = element('video', {
		srcObject: stream,
		autoplay: true,
		muted: true,
		playsInline: true,
	});
	const buttons = element('form', { method: 'dialog' }, element('button', {}, 'Cancel'), shutter);
	const dialog = element(
		'dialog',
		{ className: 'viewfinder', ariaLabel: 'Camera' },
		video,
		buttons,
	);
	video.addEventListener('playing', () => {
		shutter.disabled = false;
		shutter.focus();
	});
	// It lies above every screen, so it must be gone, and the camera off, before a lock screen shows.
	const cancel = (): void => dialog.close();
	const timer = setTimeout(cancel, LONGEST_OPEN_MS);
	document.addEventListener('visibilitychange', cancel);
	document.body.append(dialog);
	try {
		dialog.showModal();
		await new Promise((resolve) => dialog.addEventListener('close', resolve));
		return dialog.returnValue === shutter.value ? [await snapshot(video)] : [];
	} finally {
		clearTimeout(timer);
		document.removeEventListener('visibilitychange', cancel);
		dialog.remove();
		stream.getTracks().forEach((track) => track.stop());
	}
}

async function explain(error: DOMException): Promise<CameraProblem> {
	if (error.name === 'NotAllowedError') return 'denied';
	const { state } = await navigator.permissions.query({ name: 'camera' });
	return state === 'denied' ? 'denied' : 'unavailable';
}

export function takeWebcamPhoto(): Promise<File[] | CameraProblem> {
	return navigator.mediaDevices.getUserMedia({ video: SHARPEST }).then(showViewfinder, explain);
}
