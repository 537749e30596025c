import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditJournalPage } from '@/components/journals/edit-journal-page';

export default function EditJournalRoute(): ReactNode {
	const { journalId } = useLocalSearchParams<{ journalId: string }>();
	return <EditJournalPage key={journalId} journalId={journalId} />;
}
