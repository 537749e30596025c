import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { formatInstant } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { usePendingResets } from '@/hooks/use-pending-resets';
import type { PendingReset } from '@/services/resets/pending-resets';

/** It can't be dismissed, so that whoever asked can't hide it from the owner. */
export function ResetNotice({ reset }: { readonly reset: PendingReset }): ReactNode {
	const { clock } = useAccount().ports;
	const { title, isDeletion, isReady, readyAt } = reset;
	const aim = isDeletion ? `delete “${title}”` : `remove the password of “${title}”`;
	const when = isReady ? 'now' : `from ${formatInstant(readyAt, clock.now())}`;
	return (
		<Notice
			tone="warning"
			icon={Hourglass}
			message={`A request to ${aim} can be confirmed ${when}. To cancel it, unlock the journal.`}
		/>
	);
}

export function ResetNotices(): ReactNode {
	return usePendingResets().map((reset) => (
		<View key={reset.id} className="pt-3">
			<ResetNotice reset={reset} />
		</View>
	));
}
