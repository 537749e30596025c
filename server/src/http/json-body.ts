import { ApiError, LIMITS } from '@clasp/contract';
import type { FastifyInstance } from 'fastify';

const TOO_MANY = `A request can hold up to ${LIMITS.jsonValues.toLocaleString('en')} JSON values`;

function closingQuote(json: string, opening: number): number {
	for (let at = json.indexOf('"', opening + 1); at >= 0; at = json.indexOf('"', at + 1)) {
		let slashes = 0;
		while (json[at - slashes - 1] === '\\') slashes++;
		if (slashes % 2 === 0) return at;
	}
	return json.length;
}

/** Outside strings, a comma or an opening bracket comes before each value. */
function hasTooManyValues(json: string): boolean {
	let room: number = LIMITS.jsonValues;
	for (let at = 0; room >= 0 && json.length - at > room; at++) {
		const character = json[at];
		if (character === '"') at = closingQuote(json, at);
		else if (character === ',' || character === '[' || character === '{') room--;
	}
	return room < 0;
}

/** Counts before it parses, because 16 MiB of brackets would take seconds and a gigabyte. */
export function parseJsonBodies(app: FastifyInstance): void {
	// Refusing `__proto__` or `constructor` would fail a whole push for one record, and
	// removing them takes two more passes over it. Every schema drops unknown keys anyway.
	const parse = app.getDefaultJsonParser('ignore', 'ignore');
	app.addContentTypeParser<string>(
		'application/json',
		{ parseAs: 'string' },
		(request, json, done) =>
			hasTooManyValues(json)
				? done(new ApiError('too_large', TOO_MANY))
				: parse(request, json, done),
	);
}
