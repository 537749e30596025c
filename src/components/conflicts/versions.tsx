import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/text-button';
import type { Conflict } from '@/services/conflicts/conflicts';
import type { Run } from '@/services/text';

import { VersionCard } from './version-card';
import { type Compared, compareTexts, shorten } from './word-diff';

/** Beside a deletion a text is compared with itself: marking every word would say nothing. */
function compareField({ mine, other }: Conflict, name: 'title' | 'body'): Compared {
	return compareTexts(
		(mine.fields ?? other.fields)?.[name] ?? '',
		(other.fields ?? mine.fields)?.[name] ?? '',
	);
}

export function Versions({ conflict }: { readonly conflict: Conflict }): ReactNode {
	const { journalId, mine, other } = conflict;
	const title = useMemo(() => compareField(conflict, 'title'), [conflict]);
	const body = useMemo(() => compareField(conflict, 'body'), [conflict]);
	const [isWhole, setIsWhole] = useState(false);
	const shown = (runs: readonly Run[]): readonly Run[] => (isWhole ? runs : runs.map(shorten));
	return (
		<View className="gap-2">
			<View className="flex-row flex-wrap gap-2.5 md:gap-4">
				<VersionCard
					journalId={journalId}
					name="This device"
					side={mine}
					rival={other}
					title={title.mine}
					body={shown(body.mine)}
				/>
				<VersionCard
					journalId={journalId}
					name="Other device"
					side={other}
					rival={mine}
					title={title.other}
					body={shown(body.other)}
				/>
			</View>
			{body.mine.some((run) => shorten(run) !== run) && (
				<View className="self-center">
					<TextButton
						label={isWhole ? 'Show only what differs' : 'Show the whole text'}
						onPress={() => setIsWhole(!isWhole)}
					/>
				</View>
			)}
		</View>
	);
}
