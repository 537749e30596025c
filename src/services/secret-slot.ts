import type { ZodType } from 'zod';

import type { Secrets } from '@/ports/secrets';

/** One typed value in secure storage. */
export interface SecretSlot<Value> {
	read(): Promise<Value | null>;
	write(value: Value): Promise<void>;
	clear(): Promise<void>;
}

export function secretSlot<Value>(
	secrets: Secrets,
	name: string,
	schema: ZodType<Value>,
): SecretSlot<Value> {
	return {
		async read() {
			const stored = await secrets.get(name);
			return stored === null ? null : schema.parse(JSON.parse(stored));
		},
		write: (value) => secrets.set(name, JSON.stringify(value)),
		clear: () => secrets.remove(name),
	};
}
