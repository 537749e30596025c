import { useMutation } from '@tanstack/react-query';
import { capitalize } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { LockoutCountdown } from '@/components/locks/lockout-countdown';
import { usePinCheck } from '@/components/pin/use-pin-check';
import { secretName } from '@/components/protection/protection-wording';
import { DangerDialog } from '@/components/ui/danger-dialog';
import { DeletionField } from '@/components/ui/deletion-field';
import { Progress } from '@/components/ui/progress';
import { SecretField } from '@/components/ui/secret-field';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { useLockout } from '@/hooks/use-locks';
import { isDeletionWord } from '@/services/account/delete-account';
import { discardJournal } from '@/services/journals/discard-journal';
import type { Journal } from '@/services/journals/journals';
import type { Progress as WorkDone } from '@/services/progress';

interface Props {
	readonly journal: Journal;
	readonly onClose: () => void;
}

export function DeleteJournalDialog({ journal, onClose }: Props): ReactNode {
	const account = useAccount();
	const router = useRouter();
	const pinCheck = usePinCheck();
	const lockout = useLockout(account.tries.of(journal.id));
	const [secret, setSecret] = useState('');
	const [typed, setTyped] = useState('');
	const [progress, setProgress] = useState<WorkDone | null>(null);
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => discardJournal(account, journal.id, { secret, onProgress: setProgress }),
		onSuccess: () => router.dismissTo('/journals'),
	});
	const isProtected = journal.protection !== 'none';
	const isConfirmed = isDeletionWord(typed) && (!isProtected || (secret !== '' && lockout === 0));
	const confirm = (): unknown => isConfirmed && !isPending && pinCheck.ask(mutate);
	const entries =
		journal.entryCount > 0 ? ` and its ${counted(journal.entryCount, 'entry', 'entries')}` : '';
	return (
		<DangerDialog
			title="Delete journal?"
			action={{ label: 'Delete', onPress: confirm }}
			canConfirm={isConfirmed}
			isBusy={isPending}
			error={error}
			onClose={onClose}
		>
			<Text tone="muted">{`This deletes “${journal.title}”${entries} from all your devices. It can’t be undone.`}</Text>
			<DeletionField value={typed} onChangeText={setTyped} onSubmitEditing={confirm} />
			{isProtected && (
				<SecretField
					label={capitalize(secretName(journal.protection))}
					value={secret}
					onChangeText={setSecret}
					onSubmitEditing={confirm}
				/>
			)}
			<LockoutCountdown seconds={lockout} />
			{pinCheck.prompt}
			{isPending && progress && <Progress label="Deleting…" {...progress} />}
		</DangerDialog>
	);
}
