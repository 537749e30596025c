import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WritingPage } from '@/components/editor/writing-page';

export default function WritingRoute(): ReactNode {
	const { journalId, entryId } = useLocalSearchParams<{ journalId: string; entryId: string }>();
	return <WritingPage key={entryId} journalId={journalId} entryId={entryId} />;
}
