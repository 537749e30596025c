import { AccountContext } from '@/providers/account-provider';
import type { Account } from '@/services/account/account';

import { useProvided } from './use-provided';

export function useAccount(): Account {
	return useProvided(AccountContext);
}
