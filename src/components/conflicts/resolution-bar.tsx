import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/column';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useConflictNews } from '@/hooks/use-conflict-news';
import { type Conflict, isDeletion } from '@/services/conflicts/conflicts';
import {
	canChoose,
	ConflictChangedError,
	type Resolution,
} from '@/services/conflicts/resolve-conflict';

const LABELS = { mine: 'Keep this device', other: 'Keep other', both: 'Keep both' };

interface Props {
	readonly conflict: Conflict;
	readonly isBusy: boolean;
	readonly error: unknown;
	readonly onChoose: (resolution: Resolution) => void;
}

/** The choice that loses no writing. */
export function safestFor({ mine, other }: Conflict): Resolution {
	if ([mine, other].some(isDeletion)) return isDeletion(other) ? 'mine' : 'other';
	if ([mine.unreadable, other.unreadable].includes('sealed')) return 'both';
	if (!other.fields) return 'mine';
	return mine.fields ? 'both' : 'other';
}

export function ResolutionBar({ conflict, isBusy, error, onChoose }: Props): ReactNode {
	const { hasChanged, isUnread } = useConflictNews(conflict);
	const safest = safestFor(conflict);
	const choices = uniq<Resolution>(['mine', 'other', safest]).filter((one) =>
		canChoose(conflict, one),
	);
	return (
		<View className="border-t border-border pb-safe">
			<Column isBroad className="gap-3 py-3 md:py-5">
				{hasChanged && (
					<Notice tone="warning" message={new ConflictChangedError().message} />
				)}
				{!(error instanceof ConflictChangedError) && <ErrorNotice error={error} />}
				<View className="flex-row flex-wrap gap-2.5 md:gap-4">
					{choices.map((resolution) => (
						<Button
							key={resolution}
							label={LABELS[resolution]}
							variant={resolution === safest ? 'primary' : 'tertiary'}
							isDisabled={isBusy || isUnread}
							onPress={() => onChoose(resolution)}
							className="grow basis-[40%] px-1.5"
							labelClassName="text-sm xs:text-base"
						/>
					))}
				</View>
			</Column>
		</View>
	);
}
