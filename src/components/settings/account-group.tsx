import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';

import { PlanRow } from '@/components/plan/plan-row';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useAccount } from '@/hooks/use-account';

import { SignOutDialog } from './sign-out-dialog';

export function AccountGroup(): ReactNode {
	const { user } = useAccount();
	const router = useRouter();
	const [isSigningOut, setIsSigningOut] = useState(false);
	return (
		<>
			<RowGroup title="Account">
				<Row icon={UserRound} label="Signed in as" value={user.email} />
				<PlanRow />
				<Row
					icon={MonitorSmartphone}
					label="Signed-in devices"
					hasChevron
					onPress={() => router.navigate('/settings/devices')}
				/>
				<Row icon={LogOut} label="Sign out" onPress={() => setIsSigningOut(true)} />
				<Row
					icon={UserRoundX}
					tone="danger"
					label="Delete account"
					hasChevron
					onPress={() => router.navigate('/settings/delete-account')}
				/>
			</RowGroup>
			{isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
		</>
	);
}
