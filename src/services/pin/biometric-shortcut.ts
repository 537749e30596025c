import type { Account } from '../account/account';
import { ClaspError } from '../errors';
import { LockedOutError } from '../locks/tries';
import { biometricName } from './stored-pin';

export async function enableBiometrics({
	ports,
	storageId,
	presence,
	appLock,
}: Account): Promise<void> {
	const { biometrics, random } = ports;
	if (!biometrics) return;
	const biometricToken = random.uuid();
	await presence
		.whileAway(() => biometrics.set(biometricName(storageId), biometricToken))
		.catch((cause: unknown) => {
			throw new ClaspError('Your face or fingerprint wasn’t confirmed.', { cause });
		});
	await appLock.update((pin) => pin && { ...pin, biometricToken });
}

export async function disableBiometrics({ ports, storageId, appLock }: Account): Promise<void> {
	await appLock.update((pin) => pin && { ...pin, biometricToken: null });
	await ports.biometrics?.remove(biometricName(storageId));
}

/** Stands in for the PIN on the lock screen, and nowhere else. */
export async function checkBiometrics(account: Account): Promise<void> {
	const { ports, storageId, presence, appLock } = account;
	if (appLock.tries.count.getState().secondsLeft > 0) throw new LockedOutError();
	const token = await presence
		.whileAway(async () => ports.biometrics?.get(biometricName(storageId)))
		.catch((cause: unknown) => {
			throw new ClaspError('Use your PIN instead.', { cause });
		});
	if (token && token === appLock.state.getState().pin?.biometricToken) return;
	await disableBiometrics(account);
	throw new ClaspError('This phone’s faces or fingerprints have changed. Use your PIN.');
}
