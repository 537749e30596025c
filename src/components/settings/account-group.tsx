import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useAccount } from '@/hooks/use-account';

import { SignOutDialog } from './sign-out-dialog';

export function AccountGroup(): ReactNode {
	const { user } = useAccount();
	const [isSigningOut, setIsSigningOut] = useState(false);
	return (
		<>
			<RowGroup title="Account">
				<Row icon={UserRound} label="Signed in as" value={user.email} />
				<Row icon={LogOut} label="Sign out" onPress={() => setIsSigningOut(true)} />
			</RowGroup>
			{isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
		</>
	);
}
