import type { Account } from '../account/account';
import { deriveVerifier, newSalt } from '../crypto/verifier';
import { pinSchema, type PinTimeout } from './stored-pin';

/** Sets the first PIN, or replaces one and keeps its other settings. */
export async function choosePin({ ports, appLock }: Account, digits: string): Promise<void> {
	const pinSalt = newSalt(ports);
	const pinHash = await deriveVerifier(ports, pinSchema.parse(digits), pinSalt);
	await appLock.update((current) => ({
		timeoutSec: 0,
		biometricToken: null,
		...current,
		pinHash,
		pinSalt,
		length: digits.length,
	}));
}

export function removePin({ appLock }: Account): Promise<void> {
	return appLock.update(() => null);
}

export function setPinTimeout({ appLock }: Account, timeoutSec: PinTimeout): Promise<void> {
	return appLock.update((pin) => pin && { ...pin, timeoutSec });
}
