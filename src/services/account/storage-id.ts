import { z } from 'zod';

import type { Ports } from '@/ports';

import { type SecretSlot, secretSlot } from '../secret-slot';

/** Set for an account that has taken over the journals of an earlier one. */
export function inheritedStorage({ secrets }: Ports, userId: string): SecretSlot<string> {
	return secretSlot(secrets, `inherited-storage.${userId}`, z.string());
}

export async function storageIdOf(ports: Ports, userId: string): Promise<string> {
	return (await inheritedStorage(ports, userId).read()) ?? userId;
}
