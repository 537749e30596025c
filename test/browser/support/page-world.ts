import { becomes } from '../../ports/support/outcomes';
import type { Sample } from '../../ports/support/samples';
import type { World } from '../../ports/support/world';

/** Asks the test for what a page can't do by itself. */
declare const outside: (action: string, ...args: unknown[]) => Promise<never>;
const byTest =
	(action: string) =>
	(...args: unknown[]) =>
		outside(action, ...args);

const CAMERA_ERRORS = { denied: 'NotAllowedError', unavailable: 'NotFoundError' };

/** No test can reach the system's tray, so this keeps hold of what is put there. */
function watchTray() {
	const tray = new Set<Notification>();
	window.Notification = class extends Notification {
		constructor(title, options) {
			super(title, options);
			tray.add(this);
		}
		override close() {
			super.close();
			tray.delete(this);
		}
	};
	return () => [...tray];
}

async function pressInViewfinder(name: string) {
	const button = () =>
		[...document.querySelectorAll('button')].find(({ textContent }) => textContent === name);
	await becomes(() => button()?.disabled, false);
	button().click();
}

/** A webcam that sees the sample, and a writer who takes the photo. With no sample, they cancel. */
async function film(sample?: Sample) {
	const canvas = document.createElement('canvas');
	const stream = canvas.captureStream();
	if (sample) {
		const picture = await createImageBitmap(new Blob([await outside('read', sample)]));
		Object.assign(canvas, { width: picture.width, height: picture.height });
		setInterval(() => canvas.getContext('2d').drawImage(picture, 0, 0), 20);
	}
	void pressInViewfinder(sample ? 'Take photo' : 'Cancel');
	return stream;
}

/** Runs in the page. */
export function createPageWorld(): Omit<World, 'showFace' | 'enrolFace'> {
	const showing = watchTray();
	return {
		deviceName: /^Chrom(e|ium) on \w+$/,
		peer: { answer: byTest('answer'), requests: byTest('requests') },
		samples: { read: byTest('read'), describe: byTest('describe') },
		pass: byTest('pass'),
		setOnline: byTest('setOnline'),
		async moveTo(phase) {
			// Playwright keeps every page visible.
			const value = phase === 'active' ? 'visible' : 'hidden';
			Object.defineProperty(document, 'visibilityState', { value, configurable: true });
			document.dispatchEvent(new Event('visibilitychange'));
		},
		/** To locks and channels, a frame is as separate as a tab. */
		async openTab() {
			const frame = Object.assign(document.createElement('iframe'), { src: '/' });
			await new Promise((resolve) => (document.body.appendChild(frame).onload = resolve));
			return frame.contentWindow.platform.createPorts();
		},
		async answerPrompt(answer) {
			Notification.requestPermission = () =>
				outside('permit', answer === 'granted' ? ['notifications'] : []);
		},
		tray: async () => showing().map(({ body }) => body),
		tapNotification: async () => void showing()[0].dispatchEvent(new Event('click')),
		choose(chosen) {
			navigator.mediaDevices.getUserMedia = () => film(chosen[0]);
			return outside('choose', chosen);
		},
		async blockCamera(problem) {
			navigator.mediaDevices.getUserMedia = () =>
				Promise.reject(new DOMException('', CAMERA_ERRORS[problem]));
		},
		load: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
	};
}
