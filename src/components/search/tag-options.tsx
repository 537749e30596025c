import { orderBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Unloaded } from '@/components/ui/loaded';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account-query';
import { tagName } from '@/services/tags/add-tags';
import { countTags } from '@/services/tags/suggest-tags';

const LISTED = 24;

interface Props {
	readonly chosen: string | undefined;
	readonly onChoose: (tag: string) => void;
}

/** The most used tags, and a field to find the rest if there are more. */
export function TagOptions({ chosen, onChoose }: Props): ReactNode {
	const counts = useAccountQuery(['tags'], countTags);
	const [typed, setTyped] = useState('');
	if (!counts.data) return <Unloaded from={counts} />;

	const text = tagName(typed);
	const fitting = Array.from(counts.data, ([name, uses]) => ({ name, uses })).filter(({ name }) =>
		name.includes(text),
	);
	const tags = orderBy(
		fitting,
		[({ name }) => name === text, 'uses', 'name'],
		['desc', 'desc', 'asc'],
	);
	return (
		<>
			{counts.data.size > LISTED && (
				<Field
					label="Find a tag"
					autoCapitalize="none"
					value={typed}
					onChangeText={setTyped}
				/>
			)}
			{tags.length === 0 && (
				<Text tone="muted">
					{text === '' ? 'Tags that you add to entries appear here.' : 'No tags match'}
				</Text>
			)}
			<View className="flex-row flex-wrap gap-2">
				{tags.slice(0, LISTED).map(({ name }) => (
					<Pill
						key={name}
						label={name}
						isSelected={name === chosen}
						onPress={() => onChoose(name)}
					/>
				))}
			</View>
		</>
	);
}
