import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProtectionPage } from '@/components/protection/protection-page';

export default function ProtectionRoute(): ReactNode {
	const { journalId } = useLocalSearchParams<{ journalId: string }>();
	return <ProtectionPage key={journalId} journalId={journalId} />;
}
