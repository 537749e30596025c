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

const DISABLED_FEATURES = [
	// Each profile would load its address bar's two hidden pages, at seconds of processor time.
	'WebUIOmniboxAimPopup',
	'WebUIOmniboxPopup',
	// This list replaces Playwright's, so it repeats what keeps Chromium quiet and steerable.
	'AimEnabled',
	'AvoidCorsURLLoaderRestartOnRedirect',
	'AvoidUnnecessaryBeforeUnloadCheckSync',
	'DestroyProfileOnBrowserClose',
	'HttpsFirstBalancedModeAutoEnable',
	'HttpsUpgrades',
	'LensOverlay',
	'MediaRouter',
	'NetworkTimeServiceQuerying',
	'OptimizationHints',
	'PaintHolding',
	'PreconnectToSearch',
];

export function chromiumOptions() {
	const executablePath =
		process.env.CHROMIUM_PATH ||
		NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH');
	return {
		executablePath,
		args: [...QUIET_FLAGS, `--disable-features=${DISABLED_FEATURES.join()}`],
	};
}
