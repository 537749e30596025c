import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { Progress } from '@/components/ui/progress';
import { counted } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { useAccountQuery } from '@/hooks/use-account-query';
import { useSyncOutcome } from '@/hooks/use-sync';
import {
	type ConversionStatus,
	getConversionStatus,
} from '@/services/encryption/conversion-status';

import { EarlierPassphraseNotice } from './earlier-passphrase';

const HEADLINES = { encrypting: 'Encrypting…', decrypting: 'Decrypting…' };

function describeRemainder(status: ConversionStatus, isOffline: boolean): string {
	const { conflicts, unconverted, unconvertedPhotos, unsynced } = status;
	if (conflicts > 0) return `Resolve ${counted(conflicts, 'conflict')} to finish.`;
	if (isOffline) return 'The server keeps its older copy until you’re back online.';
	// Photos go first: each batch of them leaves a few entries to send, and that count would jump about.
	if (unconvertedPhotos > 0) return `${counted(unconvertedPhotos, 'photo')} left.`;
	if (unsynced > 0) return `${counted(unsynced, 'entry', 'entries')} left to send.`;

	if (unconverted > 0)
		return `${counted(unconverted, 'entry', 'entries')} left. Confirm or delete any marked ones to finish.`;
	return 'Clearing away the older copies.';
}

interface Props {
	readonly journalId: string;
	readonly className?: string;
}

interface StandingProps extends Props {
	readonly status: ConversionStatus;
	/** Its counts date from before the run that has just ended. */
	readonly isStale: boolean;
}

function Standing({ journalId, status, isStale }: StandingProps): ReactNode {
	const { converter } = useAccount();
	const run = useStore(converter.runs, (runs) => runs[journalId]);
	const isOffline = useSyncOutcome().phase === 'offline';
	const headline = HEADLINES[status.direction];
	if (run && 'error' in run) {
		const action = { label: 'Try again', onPress: (): void => void converter.now() };
		return <Notice tone="danger" message={`${headline} ${run.error}`} action={action} />;
	}
	if (run) return <Progress label={headline} {...run} />;
	if (status.needsEarlierPassphrase)
		return (
			<EarlierPassphraseNotice
				journalId={journalId}
				wanted={status.needsCurrentPassphrase ? 'current' : 'earlier'}
			/>
		);
	return (
		<Notice
			icon={ShieldEllipsis}
			message={isStale ? headline : `${headline} ${describeRemainder(status, isOffline)}`}
		/>
	);
}

/** Stays until every copy of the journal, the server's too, has the protection that was chosen. */
export function ConversionNotice({ journalId, className }: Props): ReactNode {
	const isRunning = useStore(useAccount().converter.runs, (runs) => journalId in runs);
	const { data: status, isPlaceholderData } = useAccountQuery<ConversionStatus | null>(
		['conversion', journalId, isRunning],
		// A run shows its own progress, and counting what is unsynced costs more with each batch.
		async (account, previous) =>
			(isRunning && previous) || getConversionStatus(account, journalId),
		{ keepsPrevious: true, outlastsLocks: true, isAside: true },
	);
	if (!status) return null;
	return (
		<View className={className}>
			<Standing journalId={journalId} status={status} isStale={isPlaceholderData} />
		</View>
	);
}
