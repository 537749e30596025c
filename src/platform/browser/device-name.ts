import Bowser from 'bowser';

export function deviceName(): string {
	// Bowser throws on an empty string, which some privacy extensions leave.
	const { browser, os } = Bowser.parse(navigator.userAgent || 'unknown');
	return [browser.name || 'A browser', os.name].filter(Boolean).join(' on ');
}
