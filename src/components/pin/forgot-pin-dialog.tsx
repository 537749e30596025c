import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DangerDialog } from '@/components/ui/danger-dialog';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useClient } from '@/hooks/use-client';

export function ForgotPinDialog({ onClose }: { readonly onClose: () => void }): ReactNode {
	const { email } = useAccount().user;
	const { mutate, isPending, error } = useMutation({ mutationFn: useClient().forgetPin });
	return (
		<DangerDialog
			title="Forgot your PIN?"
			action={{ label: 'Sign out', onPress: mutate }}
			isBusy={isPending}
			error={error}
			onClose={onClose}
		>
			<Text tone="muted">{`This signs you out and removes the PIN. To get back in, sign in as ${email}, which needs internet.`}</Text>
			<Text tone="muted">All your writing will be there, even what hasn’t synced.</Text>
		</DangerDialog>
	);
}
