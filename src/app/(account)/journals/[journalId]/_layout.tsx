import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/components/layout/stack-options';
import { BehindJournalLock } from '@/components/locks/behind-locks';

/** Every screen that shows what is in a journal lies beneath this layout. */
export default function JournalLayout(): ReactNode {
	const { journalId } = useLocalSearchParams<{ journalId: string }>();
	return (
		<Stack
			screenOptions={STACK_OPTIONS}
			screenLayout={({ route, children }) => (
				<BehindJournalLock journalId={{ journalId, ...route.params }.journalId}>
					{children}
				</BehindJournalLock>
			)}
		/>
	);
}
