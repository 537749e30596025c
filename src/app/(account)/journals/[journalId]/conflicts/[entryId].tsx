import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResolverPage } from '@/components/conflicts/resolver-page';

export default function ResolverRoute(): ReactNode {
	const { journalId, entryId } = useLocalSearchParams<{ journalId: string; entryId: string }>();
	return <ResolverPage key={entryId} journalId={journalId} entryId={entryId} />;
}
