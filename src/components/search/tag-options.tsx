import { orderBy } from 'es-toolkit';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Unloaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account-query';
import { tagName } from '@/services/tags/add-tags';
import { countTags } from '@/services/tags/suggest-tags';

const LISTED = 12;

interface Props {
	readonly onChoose: (tag: string) => void;
}

/** The most used tags, and a field to find the rest if there are more. */
export function TagOptions({ onChoose }: Props): ReactNode {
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
			<View className="-mx-3">
				{tags.slice(0, LISTED).map(({ name }) => (
					<Row key={name} icon={Tag} label={name} onPress={() => onChoose(name)} />
				))}
			</View>
		</>
	);
}
