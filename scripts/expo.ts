import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa, type Options, type ResultPromise } from 'execa';

export const REPOSITORY = fileURLToPath(new URL('..', import.meta.url));
export const WEB_MAPS = join(REPOSITORY, 'dist/web-maps');

/** Left to itself, Metro would use only one of two cores. */
export const EVERY_CORE = `--max-workers=${Math.min(availableParallelism(), 4)}`;

/** With all three, Expo's CLI calls none of Expo's servers. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpo(args: readonly string[], options: Options = {}): ResultPromise {
	return execa('expo', args, {
		cwd: REPOSITORY,
		preferLocal: true,
		stdio: 'inherit',
		...options,
		env: { ...OFFLINE, ...options.env },
	});
}
