import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SideRail } from '@/components/layout/side-rail';
import { STACK_OPTIONS } from '@/components/layout/stack-options';
import { ToastHost } from '@/components/ui/toast-host';
import { useClientState } from '@/hooks/use-client';
import { AccountProvider } from '@/providers/account-provider';

export default function AccountLayout(): ReactNode {
	const state = useClientState();
	if (state.status !== 'signed-in') return null;
	return (
		<AccountProvider key={state.account.user.id} account={state.account}>
			<View className="flex-1 flex-row bg-background px-safe">
				<SideRail />
				<View className="flex-1">
					<Stack screenOptions={STACK_OPTIONS} />
					<ToastHost />
				</View>
			</View>
		</AccountProvider>
	);
}
