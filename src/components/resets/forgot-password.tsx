import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { secretName } from '@/components/protection/protection-wording';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { usePendingResets } from '@/hooks/use-pending-resets';
import type { Journal } from '@/services/journals/journals';

import { ResetNotice } from './reset-notices';
import { ResetProgress } from './reset-progress';
import { ResetRequest } from './reset-request';

/** For a locked journal's screen: the way to ask for a reset, and any that is pending. */
export function ForgotPassword({ journal }: { readonly journal: Journal }): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const reset = usePendingResets().find(({ journalId }) => journalId === journal.id);
	const title = `Forgot ${secretName(journal.protection)}`;
	const close = (): void => setIsOpen(false);
	return (
		<View className="-mt-3 w-full gap-3">
			{reset && <ResetNotice reset={reset} />}
			<TextButton
				label={reset?.isReady ? 'Confirm the request' : title}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={title} onClose={close}>
					{reset ? (
						<ResetProgress reset={reset} onClose={close} />
					) : (
						<ResetRequest journal={journal} />
					)}
				</Sheet>
			)}
		</View>
	);
}
