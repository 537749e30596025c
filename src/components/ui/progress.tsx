import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { formatNumber } from './wording';

interface Props {
	readonly label: string;
	readonly done: number;
	readonly total: number;
}

export function Progress({ label, done, total }: Props): ReactNode {
	const percent = Math.min(100, (100 * done) / Math.max(total, 1));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={total}
			aria-valuenow={done}
			className="gap-2"
		>
			<Text
				variant="detail"
				tone="muted"
			>{`${label} ${formatNumber(done)} of ${formatNumber(total)}`}</Text>
			<View className="h-1 overflow-hidden rounded-full bg-separator">
				<View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
