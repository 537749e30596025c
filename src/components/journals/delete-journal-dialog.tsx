import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DangerDialog } from '@/components/ui/danger-dialog';
import { Field } from '@/components/ui/field';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { deleteJournal } from '@/services/journals/delete-journal';
import type { Journal } from '@/services/journals/journals';
import type { Progress as WorkDone } from '@/services/progress';

/** A word, not the title, which may hold characters that this keyboard lacks. */
const CONFIRMATION = 'DELETE';

interface Props {
	readonly journal: Journal;
	readonly onClose: () => void;
}

export function DeleteJournalDialog({ journal, onClose }: Props): ReactNode {
	const account = useAccount();
	const router = useRouter();
	const [typed, setTyped] = useState('');
	const [progress, setProgress] = useState<WorkDone | null>(null);
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => deleteJournal(account, journal.id, { onProgress: setProgress }),
		onSuccess: () => router.dismissTo('/journals'),
	});
	const isConfirmed = typed.trim().toUpperCase() === CONFIRMATION;
	const entries =
		journal.entryCount > 0 ? ` and its ${counted(journal.entryCount, 'entry', 'entries')}` : '';
	return (
		<DangerDialog
			title="Delete journal?"
			action={{ label: 'Delete', onPress: mutate }}
			canConfirm={isConfirmed}
			isBusy={isPending}
			error={error}
			onClose={onClose}
		>
			<Text tone="muted">{`This deletes “${journal.title}”${entries} from all your devices. It can’t be undone.`}</Text>
			<Field
				label={`Type ${CONFIRMATION} to confirm`}
				value={typed}
				onChangeText={setTyped}
				onSubmitEditing={() => isConfirmed && !isPending && mutate()}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			{isPending && progress && <Progress label="Deleting" {...progress} />}
		</DangerDialog>
	);
}
