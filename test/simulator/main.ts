import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { simulate } from './simulate';

const optionsSchema = z.object({
	runs: z.coerce.number().int().positive().default(1000),
	seed: z.coerce
		.number()
		.int()
		.default(randomInt(2 ** 31)),
});

const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
const { data: options, error } = optionsSchema.safeParse(values);
if (error) {
	console.error(z.prettifyError(error));
	process.exit(2);
}

console.log(`Running ${options.runs} histories from seed ${options.seed}`);
const onPass = (passed: number) => passed % 100 === 0 && console.log(`${passed} passed`);
const counts = await simulate({ ...options, onPass }).catch((failure: Error) => {
	console.error(failure.message);
	process.exit(1);
});
for (const [event, count] of [...counts].sort()) console.log(String(count).padStart(9), event);
console.log(`All ${options.runs} histories passed in ${Math.round(process.uptime())} s`);
