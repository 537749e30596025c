import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { SecretPrompt } from '@/components/locks/secret-prompt';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { enterEarlierPassphrase } from '@/services/locks/unlock';

interface Props {
	readonly journalId: string;
	readonly onClose: () => void;
}

export function EarlierPassphraseSheet({ journalId, onClose }: Props): ReactNode {
	return (
		<Sheet title="Earlier passphrase" onClose={onClose}>
			<Text tone="muted">
				Some of this journal was encrypted with another passphrase, perhaps on another
				device. Enter that one once, and it all moves to the current one.
			</Text>
			<SecretPrompt
				journalId={journalId}
				label="Passphrase"
				open={(...attempt) => enterEarlierPassphrase(...attempt).then(onClose)}
			/>
		</Sheet>
	);
}

export function EarlierPassphraseNotice({ journalId }: Pick<Props, 'journalId'>): ReactNode {
	const [isAsking, setIsAsking] = useState(false);
	return (
		<>
			<Notice
				tone="warning"
				icon={KeyRound}
				message="Some writing here needs an earlier passphrase."
				action={{ label: 'Enter it', onPress: () => setIsAsking(true) }}
			/>
			{isAsking && (
				<EarlierPassphraseSheet journalId={journalId} onClose={() => setIsAsking(false)} />
			)}
		</>
	);
}
