import { capitalize } from 'es-toolkit';
import { useRouter } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { usePlan } from '@/hooks/use-plan';

export function PlanRow(): ReactNode {
	const router = useRouter();
	const { plan } = usePlan();
	return (
		<Row
			icon={Gem}
			label="Plan"
			value={capitalize(plan)}
			hasChevron
			onPress={() => router.navigate('/settings/plan')}
		/>
	);
}
