import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SideRail } from '@/components/layout/side-rail';
import { STACK_OPTIONS } from '@/components/layout/stack-options';
import { AppLocks } from '@/components/locks/app-locks';
import { BehindPin } from '@/components/locks/behind-locks';
import { PhotoNews } from '@/components/photos/photo-news';
import { ReminderTaps } from '@/components/reminders/reminder-taps';
import { ToastHost } from '@/components/ui/toast-host';
import { useClientState } from '@/hooks/use-client';
import { AccountProvider } from '@/providers/account-provider';

/** Each puts its own screens behind the PIN. */
const NAVIGATORS = ['(tabs)', 'journals/[journalId]'];

export default function AccountLayout(): ReactNode {
	const state = useClientState();
	if (state.status !== 'signed-in') return null;
	return (
		<AccountProvider key={state.account.user.id} account={state.account}>
			<AppLocks>
				<View className="flex-1 flex-row bg-background px-safe">
					<BehindPin>
						<SideRail />
					</BehindPin>
					<View className="flex-1">
						<Stack
							screenOptions={STACK_OPTIONS}
							screenLayout={({ route, children }) =>
								NAVIGATORS.includes(route.name) ? (
									children
								) : (
									<BehindPin>{children}</BehindPin>
								)
							}
						/>
						<BehindPin>
							<ToastHost />
							<PhotoNews />
							<ReminderTaps />
						</BehindPin>
					</View>
				</View>
			</AppLocks>
		</AccountProvider>
	);
}
