import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { SecretPrompt } from '@/components/locks/secret-prompt';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { enterEarlierPassphrase } from '@/services/locks/unlock';

const WORDING = {
	earlier: {
		notice: 'Some writing here needs another passphrase.',
		advice: 'Some of this journal was encrypted with another passphrase, perhaps on another device. Enter that one once, and it all moves to the current one.',
	},
	current: {
		notice: 'This journal was given another passphrase elsewhere, and needs it to sync.',
		advice: 'Enter the passphrase that you chose on your other device. If you chose none, change the passphrase under Edit journal, and syncing goes on.',
	},
};

interface Props {
	readonly journalId: string;
	readonly wanted?: keyof typeof WORDING;
	readonly onClose: () => void;
}

export function EarlierPassphraseSheet({
	journalId,
	wanted = 'earlier',
	onClose,
}: Props): ReactNode {
	return (
		<Sheet title="Other passphrase" onClose={onClose}>
			<Text tone="muted">{WORDING[wanted].advice}</Text>
			<SecretPrompt
				journalId={journalId}
				label="Passphrase"
				open={(...attempt) => enterEarlierPassphrase(...attempt).then(onClose)}
			/>
		</Sheet>
	);
}

export function EarlierPassphraseNotice({
	journalId,
	wanted = 'earlier',
}: Omit<Props, 'onClose'>): ReactNode {
	const [isAsking, setIsAsking] = useState(false);
	return (
		<>
			<Notice
				tone="warning"
				icon={KeyRound}
				message={WORDING[wanted].notice}
				action={{ label: 'Enter it', onPress: () => setIsAsking(true) }}
			/>
			{isAsking && (
				<EarlierPassphraseSheet
					journalId={journalId}
					wanted={wanted}
					onClose={() => setIsAsking(false)}
				/>
			)}
		</>
	);
}
