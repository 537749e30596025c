import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Keeps Chromium from calling Google's servers. */
const QUIET_FLAGS = [
	'--disable-background-networking',
	'--disable-component-update',
	'--disable-gpu',
	'--disable-quic',
	'--disable-sync',
	'--no-first-run',
];

export function chromiumOptions() {
	const executablePath =
		process.env.CHROMIUM_PATH ||
		NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH');
	return { executablePath, args: QUIET_FLAGS };
}
