import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { DiscardDialog } from './discard-dialog';

/** Asks before a form with unsaved changes is left. The router can't hold a browser's own Back. */
export function LeaveGuard({ hasChanges }: { readonly hasChanges: boolean }): ReactNode {
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);
	usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
	if (!leaving) return null;
	return (
		<DiscardDialog
			onDiscard={() => navigation.dispatch(leaving)}
			onClose={() => setLeaving(null)}
		/>
	);
}
