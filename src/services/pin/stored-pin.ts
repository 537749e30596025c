import { z } from 'zod';

import type { TryCount } from '@/db/schema';
import type { Ports } from '@/ports';

import { type SecretSlot, secretSlot } from '../secret-slot';

export const PIN_DIGITS = { fewest: 4, most: 6 };
export const PIN_TIMEOUTS = [0, 60, 300, 900] as const;
export type PinTimeout = (typeof PIN_TIMEOUTS)[number];

export const pinSchema = z.string().regex(/^\d{4,6}$/, 'Use 4 to 6 digits');

const storedPinSchema = z.object({
	pinHash: z.string(),
	pinSalt: z.string(),
	/** Lets the keypad try the PIN at its last digit. */
	length: z.int(),
	timeoutSec: z.literal(PIN_TIMEOUTS),
	/** What biometric storage must give back, if the writer has turned that on. */
	biometricToken: z.string().nullable(),
});
export type StoredPin = z.infer<typeof storedPinSchema>;

const tryCountSchema = z.object({ failures: z.int(), secondsLeft: z.number() });

export function pinName(storageId: string): string {
	return `pin.${storageId}`;
}

export function pinSlot({ secrets }: Ports, storageId: string): SecretSlot<StoredPin> {
	return secretSlot(secrets, pinName(storageId), storedPinSchema);
}

export function pinTriesSlot({ secrets }: Ports, storageId: string): SecretSlot<TryCount> {
	return secretSlot(secrets, `pin-tries.${storageId}`, tryCountSchema);
}

export function biometricName(storageId: string): string {
	return `pin-shortcut.${storageId}`;
}

export async function erasePin(ports: Ports, storageId: string): Promise<void> {
	await ports.biometrics?.remove(biometricName(storageId));
	await pinTriesSlot(ports, storageId).clear();
	await pinSlot(ports, storageId).clear();
}
