import type { Biometrics } from '@/ports/biometrics';

export type MemoryBiometrics = ReturnType<typeof createMemoryBiometrics>;

/** A phone's face sensor, and the values that it guards. */
export function createMemoryBiometrics() {
	const values = new Map<string, string>();
	const sensor = { recognises: true, enrolFace: () => values.clear() };
	const port: Biometrics = {
		isAvailable: () => true,
		async get(name) {
			if (!sensor.recognises) throw new Error('Not recognised');
			return values.get(name) ?? null;
		},
		set: async (name, value) => void values.set(name, value),
		remove: async (name) => void values.delete(name),
	};
	return Object.assign(sensor, { port });
}
