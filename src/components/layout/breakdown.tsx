import { hide as hideSplash } from 'expo-splash-screen';
import BookAlert from 'lucide-react-native/icons/book-alert';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Signpost } from '@/components/ui/signpost';

interface Props {
	readonly title: string;
	readonly message: string;
	readonly onRetry: () => unknown;
}

/** Takes the router's place, and so also its job of hiding the splash screen. */
export function Breakdown({ title, message, onRetry }: Props): ReactNode {
	useEffect(() => hideSplash(), []);
	return (
		<View role="main" className="flex-1 bg-background p-safe">
			<Signpost
				icon={BookAlert}
				title={title}
				detail={message}
				action={{ label: 'Try again', onPress: onRetry }}
			/>
		</View>
	);
}
