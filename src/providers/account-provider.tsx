import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { Account } from '@/services/account/account';
import { claimOnInput } from '@/services/account/precedence';

import { createQueryClient, followChanges } from './query-client';
import { ToastProvider } from './toast-provider';

export const AccountContext = createContext<Account | null>(null);

interface Props extends PropsWithChildren {
	readonly account: Account;
}

/** Key it by the user, so that one account never sees what was read for another. */
export function AccountProvider({ account, children }: Props): ReactNode {
	const [queries] = useState(createQueryClient);
	useEffect(() => followChanges(queries, account.changes), [queries, account]);
	useEffect(() => claimOnInput(account.precedence, account.ports.lifecycle), [account]);
	return (
		<AccountContext value={account}>
			<QueryClientProvider client={queries}>
				<ToastProvider>{children}</ToastProvider>
			</QueryClientProvider>
		</AccountContext>
	);
}
