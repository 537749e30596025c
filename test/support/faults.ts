import { UnreachableError } from '@/ports/server';

import type { Device } from './device';
import type { Call, Interceptor } from './hardware';

/** Lets `interceptor` handle the device's next call of this name, and no other. */
export function onNext({ hardware }: Device, name: string, interceptor: Interceptor) {
	const previous = hardware.intercept;
	hardware.intercept = (call, proceed) => {
		if (call.name !== name) return previous(call, proceed);
		hardware.intercept = previous;
		return interceptor(call, proceed);
	};
}

export function loseNextReply(device: Device, name = 'sync.push') {
	onNext(device, name, async (_call, proceed) => {
		await proceed();
		throw new UnreachableError();
	});
}

/** Runs `meanwhile` after the next push has left the device and before the server gets it. */
export function duringNextPush(device: Device, meanwhile: () => Promise<unknown>) {
	onNext(device, 'sync.push', (_call, proceed) => meanwhile().then(proceed));
}

/** A list that fills with the device's calls whose names start with `prefix`. */
export function recordCalls({ hardware }: Device, prefix: string) {
	const calls: Call[] = [];
	const previous = hardware.intercept;
	hardware.intercept = (call, proceed) => {
		if (call.name.startsWith(prefix)) calls.push(call);
		return previous(call, proceed);
	};
	return calls;
}

/** Fails every commit, until the function that it gives is called. */
export function fillDisk({ hardware }: Device) {
	const previous = hardware.intercept;
	hardware.intercept = (call, proceed) =>
		call.args[0] === 'COMMIT'
			? Promise.reject(new Error('database or disk is full'))
			: previous(call, proceed);
	return () => void (hardware.intercept = previous);
}
