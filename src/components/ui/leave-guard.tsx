import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { DangerDialog } from './danger-dialog';
import { Text } from './text';

/** Asks before a form with unsaved changes is left. The router can't hold a browser's own Back. */
export function LeaveGuard({ hasChanges }: { readonly hasChanges: boolean }): ReactNode {
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);
	usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
	if (!leaving) return null;
	return (
		<DangerDialog
			title="Discard changes?"
			action={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
			onClose={() => setLeaving(null)}
		>
			<Text tone="muted">What you changed here hasn’t been saved.</Text>
		</DangerDialog>
	);
}
