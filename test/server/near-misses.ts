import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import type { z } from 'zod';

const EDGES = [
	...[undefined, null, true, -1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308],
	...['', '\0', '\ud800', 'a\r\nb: c', "');--", '../..', '%', 'x'.repeat(600)],
	...['0000-01-01T00:00:00Z', JSON.parse('{"__proto__":{"a":1},"toString":1}')],
];

/** `sample` with one value, at any depth, swapped for an odd one or for one of `known`. */
function changed(sample: unknown, known: unknown[]): fc.Arbitrary<unknown> {
	const odd = fc.oneof(
		fc.constantFrom(...EDGES),
		fc.constantFrom(...known),
		fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
	);
	if (typeof sample !== 'object' || sample === null) return odd;
	const within = Object.entries(sample).map(([key, value]) => ({
		weight: JSON.stringify(value).split(',').length,
		arbitrary: changed(value, known).map((next) =>
			Object.assign(structuredClone(sample), { [key]: next }),
		),
	}));
	return fc.oneof(odd, ...within);
}

/** Input that `schema` takes, made of `known` values, or input that is one change away from that. */
export function nearMisses(schema: z.ZodObject | undefined, known: unknown[]) {
	if (!schema) return fc.constant(undefined);
	const fields = mapValues(schema.shape, (field, name) => {
		const fitting = known.filter((value) => field.safeParse(value).success);
		if (fitting.length === 0)
			throw new Error(`Add a value that fits “${name}” to the known ones`);
		return fc.constantFrom(...fitting);
	});
	return fc.record(fields).chain((valid) => fc.oneof(fc.constant(valid), changed(valid, known)));
}
