import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { usePinCheck } from '@/components/pin/use-pin-check';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { formatInstant } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { useFreshNews } from '@/hooks/use-fresh-news';
import { useShowToast } from '@/hooks/use-toast';
import { confirmReset } from '@/services/resets/forgot-password';
import type { PendingReset } from '@/services/resets/pending-resets';

const REMOVAL = {
	aim: 'remove the password',
	effect: 'Without its password, this journal opens on all your devices until you set a new one.',
	button: { label: 'Remove password', variant: 'primary' },
	done: 'Password removed',
} as const;

const DELETION = {
	aim: 'delete the journal',
	effect: 'This deletes the journal and all its entries from every device. It can’t be undone.',
	button: { label: 'Delete journal', variant: 'danger' },
	done: 'Journal deleted',
} as const;

interface Props {
	readonly reset: PendingReset;
	readonly onClose: () => void;
}

export function ResetProgress({ reset, onClose }: Props): ReactNode {
	const account = useAccount();
	const router = useRouter();
	const showToast = useShowToast();
	const pinCheck = usePinCheck();
	const words = reset.isDeletion ? DELETION : REMOVAL;
	// Brings the server's time, in case this device's clock has been changed.
	useFreshNews();
	const confirming = useMutation({
		mutationFn: () => confirmReset(account, reset),
		onSuccess() {
			showToast({ message: words.done });
			if (reset.isDeletion) router.dismissTo('/journals');
		},
	});

	if (!reset.isReady) {
		const end = formatInstant(reset.readyAt, account.ports.clock.now());
		return (
			<>
				<Text>{`The wait has begun. Come back here after ${end} to ${words.aim}.`}</Text>
				<Text tone="muted">
					Nothing changes until you do. Unlocking the journal cancels the request.
				</Text>
				<Button label="Done" variant="tertiary" onPress={onClose} />
			</>
		);
	}
	return (
		<>
			<Text>{`The wait is over. ${words.effect}`}</Text>
			<ErrorNotice error={confirming.error} />
			<Button
				{...words.button}
				isBusy={confirming.isPending}
				onPress={() => pinCheck.ask(confirming.mutate)}
			/>
			{pinCheck.prompt}
		</>
	);
}
