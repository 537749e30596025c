import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

function describeWait(seconds: number): string {
	const minutes = Math.floor(seconds / 60);
	if (minutes >= 60) return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
	return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}

/** In two parts, so that a screen reader announces the lockout and not each second of it. */
export function LockoutCountdown({ seconds }: { readonly seconds: number }): ReactNode {
	if (seconds === 0) return null;
	return (
		<View className="flex-row flex-wrap justify-center gap-x-1">
			<Text role="alert" aria-live="polite" variant="detail" tone="danger">
				Too many wrong tries.
			</Text>
			<Text role="timer" variant="detail" tone="danger" className="tabular-nums">
				{`Try again in ${describeWait(seconds)}`}
			</Text>
		</View>
	);
}
