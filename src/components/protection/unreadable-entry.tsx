import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { DangerDialog } from '@/components/ui/danger-dialog';
import { Signpost } from '@/components/ui/signpost';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { journalPath } from '@/hooks/paths';
import { useAccount } from '@/hooks/use-account';
import { useGoBack } from '@/hooks/use-go-back';
import type { EntryAddress, UnreadableEntryError } from '@/services/entries/read-entry';
import { deleteUnreadableEntry } from '@/services/entries/save-entry';

import { EarlierPassphraseSheet } from './earlier-passphrase';
import { UNREADABLE } from './unreadable-wording';

interface Props {
	readonly address: EntryAddress;
	readonly error: UnreadableEntryError;
	readonly onRetry?: () => void;
}

/** Stands in for the editor, so that nothing can be typed over what couldn't be read. */
export function UnreadableEntry({ address, error, onRetry }: Props): ReactNode {
	const account = useAccount();
	const goBack = useGoBack(journalPath(address.journalId));
	const [sheet, setSheet] = useState<'passphrase' | 'deletion' | null>(null);
	const removal = useMutation({
		mutationFn: () => deleteUnreadableEntry(account, address),
		onSuccess: goBack,
	});
	const isSealed = error.reason === 'sealed';
	const enter = { label: 'Enter passphrase', onPress: (): void => setSheet('passphrase') };

	function close(): void {
		setSheet(null);
		onRetry?.();
	}

	return (
		<>
			<Signpost
				{...UNREADABLE[error.reason]}
				detail={
					isSealed
						? 'Enter the one that this journal had when you wrote it.'
						: error.message
				}
				action={isSealed ? enter : undefined}
			>
				<TextButton
					label="Delete entry"
					tone="danger"
					onPress={() => setSheet('deletion')}
				/>
			</Signpost>
			{sheet === 'passphrase' && (
				<EarlierPassphraseSheet journalId={address.journalId} onClose={close} />
			)}
			{sheet === 'deletion' && (
				<DangerDialog
					title="Delete entry?"
					action={{ label: 'Delete', onPress: removal.mutate }}
					isBusy={removal.isPending}
					error={removal.error}
					onClose={close}
				>
					<Text tone="muted">
						This deletes it from all your devices, and can’t be undone. A device that
						has been offline may still have a readable copy: look there first.
					</Text>
				</DangerDialog>
			)}
		</>
	);
}
