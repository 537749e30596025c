import type { BrowserContext } from '@playwright/test';

/** Chromium itself logs each API call that is refused or made offline. The app handles those. */
const FAILED_API_CALL =
	/^Failed to load resource: (net::ERR_|.* status of 4\d\d).* at http:\/\/[^/]+\/(auth|sync|media|account)\b/;

/** Gathers uncaught errors and console errors from every device of one test. */
export function createProblemLog() {
	const problems: string[] = [];
	const allowed = [FAILED_API_CALL];

	return {
		watch(device: string, context: BrowserContext) {
			context.on('weberror', (event) => {
				const { message, stack } = event.error();
				problems.push(`${stack || message} (on ${device})`);
			});
			context.on('console', (message) => {
				if (message.type() !== 'error') return;
				problems.push(`${message.text()} at ${message.location().url} (on ${device})`);
			});
		},
		/** For an error that the test causes on purpose. */
		allow: (pattern: RegExp) => void allowed.push(pattern),
		unexpected: () => problems.filter((text) => !allowed.some((pattern) => pattern.test(text))),
	};
}

export type ProblemLog = ReturnType<typeof createProblemLog>;
