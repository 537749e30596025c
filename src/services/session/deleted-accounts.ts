import type { Ports } from '@/ports';

import { listDormant, removeDormant } from '../account/earlier-journals';
import { isAccountDeleted } from './credentials';

/**
 * Asks after each account that is no longer signed in here, and removes those that the server says
 * were deleted. Any other answer, or none, removes nothing. Resolves to whether one was removed.
 */
export async function wipeDeletedAccounts(ports: Ports): Promise<boolean> {
	let hasWiped = false;
	for (const userId of await listDormant(ports)) {
		if (!(await ports.server.auth.checkAccount(userId).then(() => false, isAccountDeleted)))
			continue;
		await removeDormant(ports, userId);
		hasWiped = true;
	}
	return hasWiped;
}
