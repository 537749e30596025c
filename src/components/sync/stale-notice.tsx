import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';

export function StaleNotice({ onRetry }: { readonly onRetry: () => unknown }): ReactNode {
	return (
		<Notice
			icon={CloudOff}
			message="The server can’t be reached, so this may be out of date."
			action={{ label: 'Try again', onPress: onRetry }}
		/>
	);
}
