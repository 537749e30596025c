import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DangerDialog } from '@/components/ui/danger-dialog';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { signOutOtherDevices } from '@/services/devices/devices';

export function SignOutOthersDialog({ onClose }: { readonly onClose: () => void }): ReactNode {
	const account = useAccount();
	const signOut = useMutation({
		mutationFn: () => signOutOtherDevices(account),
		onSuccess: onClose,
	});
	return (
		<DangerDialog
			title="Sign out other devices?"
			action={{ label: 'Sign them out', onPress: signOut.mutate }}
			isBusy={signOut.isPending}
			error={signOut.error}
			onClose={onClose}
		>
			<Text tone="muted">
				They stop syncing at once, and close your journals as soon as they’re online. Any
				unsynced writing stays on them until you sign in there again.
			</Text>
		</DangerDialog>
	);
}
