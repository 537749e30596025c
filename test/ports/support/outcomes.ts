import { assert } from 'chai';
import { retry } from 'es-toolkit';

export const failureOf = (work: Promise<unknown>) =>
	work.then(
		() => assert.fail('It was expected to reject'),
		(error) => error,
	);

/** For what a platform reports in its own time. */
export const becomes = (read: () => unknown, expected: unknown) =>
	retry(async () => assert.deepEqual(await read(), expected), { retries: 500, delay: 20 });
