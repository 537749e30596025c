import { useQuery } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';

const RATINGS = [
	{ label: 'Very easy to guess', fill: 'bg-danger' },
	{ label: 'Easy to guess', fill: 'bg-danger' },
	{ label: 'Could be guessed. Add another word.', fill: 'bg-warning' },
	{ label: 'Hard to guess', fill: 'bg-success' },
	{ label: 'Very hard to guess', fill: 'bg-success' },
] as const;

export function StrengthMeter({ secret }: { readonly secret: string }): ReactNode {
	const { email } = useAccount().user;
	const { data: rate } = useQuery({
		queryKey: ['strength-estimator'],
		queryFn: async () => (await import('@/services/locks/strength')).rateSecret,
	});
	const settled = useDeferredValue(secret);
	const score = useMemo(
		() => (settled === '' ? undefined : rate?.(settled, [email, ...email.split(/\W/)])),
		[rate, settled, email],
	);
	return (
		<View className="gap-2">
			<View className="flex-row gap-1">
				{range(RATINGS.length).map((step) => (
					<View
						key={step}
						className={cn(
							'h-1 flex-1 rounded-full',
							score !== undefined && step <= score
								? RATINGS[score].fill
								: 'bg-default',
						)}
					/>
				))}
			</View>
			<Text aria-live="polite" variant="detail" tone="muted">
				{score === undefined ? 'A few unrelated words work well.' : RATINGS[score].label}
			</Text>
		</View>
	);
}
