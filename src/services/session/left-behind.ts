import { type User, userSchema } from '@clasp/contract';

import type { Ports } from '@/ports';

import { type SecretSlot, secretSlot } from '../secret-slot';

type Owner = Pick<User, 'id' | 'email'>;

/** The accounts, apart from the stored session's, whose journals are still on this device. */
function slotOf({ secrets }: Ports): SecretSlot<Owner[]> {
	return secretSlot(secrets, 'left-behind', userSchema.pick({ id: true, email: true }).array());
}

function replace(ports: Ports, userId: string, replacement: readonly Owner[]): Promise<void> {
	const slot = slotOf(ports);
	return ports.tabs.exclusively('left-behind', async () => {
		const others = (await listLeftBehind(ports)).filter(({ id }) => id !== userId);
		const owners = [...others, ...replacement];
		await (owners.length > 0 ? slot.write(owners) : slot.clear());
	});
}

export function rememberLeftBehind(ports: Ports, { id, email }: Owner): Promise<void> {
	return replace(ports, id, [{ id, email }]);
}

export function forgetLeftBehind(ports: Ports, userId: string): Promise<void> {
	return replace(ports, userId, []);
}

export async function listLeftBehind(ports: Ports): Promise<Owner[]> {
	return (await slotOf(ports).read()) ?? [];
}

/** The id of another account that had this user's address, and left its journals here. */
export async function findPredecessor(ports: Ports, user: Owner): Promise<string | null> {
	const owners = await listLeftBehind(ports);
	return owners.find(({ id, email }) => email === user.email && id !== user.id)?.id ?? null;
}
