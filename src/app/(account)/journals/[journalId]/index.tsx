import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryListPage } from '@/components/entries/entry-list-page';

export default function EntryListRoute(): ReactNode {
	const { journalId } = useLocalSearchParams<{ journalId: string }>();
	return <EntryListPage key={journalId} journalId={journalId} />;
}
