import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { useBrowserLeaving } from '@/hooks/use-browser-leaving';

import { DiscardDialog } from './discard-dialog';

/** Asks before a form with unsaved changes is left. */
export function LeaveGuard({ hasChanges }: { readonly hasChanges: boolean }): ReactNode {
	const navigation = useNavigation();
	const [held, setHeld] = useState<{ readonly leave: () => void } | null>(null);
	const [isDiscarded, setIsDiscarded] = useState(false);
	const isGuarding = hasChanges && !isDiscarded;
	usePreventRemove(isGuarding, ({ data }) =>
		setHeld({ leave: () => navigation.dispatch(data.action) }),
	);
	useBrowserLeaving(useIsFocused() && isGuarding, (leave) => setHeld({ leave }));
	if (!held) return null;

	function discard(): void {
		setIsDiscarded(true);
		held?.leave();
	}

	return <DiscardDialog onDiscard={discard} onClose={() => setHeld(null)} />;
}
