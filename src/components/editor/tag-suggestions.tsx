import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useAccountQuery } from '@/hooks/use-account-query';
import { useDecryptingAhead } from '@/hooks/use-decrypting-ahead';
import { suggestTags } from '@/services/tags/suggest-tags';

import { TagButton } from './tag-button';

interface Props {
	readonly typed: string;
	readonly except: readonly string[];
	readonly onPick: (tag: string) => void;
}

export function TagSuggestions({ typed, except, onPick }: Props): ReactNode {
	const { data: tags = [] } = useAccountQuery<string[]>(
		['tags', typed, except],
		(account) => suggestTags(account, typed, except),
		{ keepsPrevious: true },
	);
	useDecryptingAhead();
	if (tags.length === 0) return null;
	return (
		<ScrollView
			horizontal
			role="group"
			aria-label="Suggested tags"
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			contentContainerClassName="gap-2"
		>
			{tags.map((tag) => (
				<TagButton key={tag} tag={tag} onPress={() => onPick(tag)} />
			))}
		</ScrollView>
	);
}
