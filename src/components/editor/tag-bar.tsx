import { without } from 'es-toolkit';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useRef } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Column } from '@/components/layout/column';
import { KeyboardStickyView } from '@/components/layout/keyboard';
import { PhotoTools } from '@/components/photos/photo-tools';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import type { TagField } from '@/hooks/use-tag-field';
import type { OpenDraft } from '@/services/entries/drafts';

import { BareInput } from './bare-input';
import { TagButton } from './tag-button';
import { TagSuggestions } from './tag-suggestions';

interface Props {
	readonly draft: OpenDraft;
	readonly field: TagField;
	readonly onHeight: (height: number) => void;
}

/** Lies at the foot of the page, and rides on the keyboard. */
export function TagBar({ draft, field, onHeight }: Props): ReactNode {
	const tags = useStore(draft.state, (state) => state.fields.tags);
	const input = useRef<TextInput>(null);
	const scroller = useRef<ScrollView>(null);
	const { bottom } = useSafeAreaInsets();

	function pick(tag: string): void {
		field.add(tag);
		input.current?.focus();
	}

	return (
		<KeyboardStickyView offset={{ opened: bottom }}>
			<View className="border-t border-border bg-background pb-safe">
				<Column
					className="py-1"
					onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
				>
					{field.text !== '' && (
						<TagSuggestions typed={field.text} except={tags} onPick={pick} />
					)}
					{field.error !== null && (
						<View className="py-2">
							<FieldMessage error={field.error} />
						</View>
					)}
					<PhotoTools draft={draft}>
						<ScrollView
							ref={scroller}
							keyboardShouldPersistTaps="always"
							alwaysBounceVertical={false}
							onContentSizeChange={() =>
								scroller.current?.scrollToEnd({ animated: false })
							}
							className="max-h-33"
							contentContainerClassName="flex-row flex-wrap items-center gap-x-2"
						>
							<Icon as={Tag} size={18} tone="muted" />
							{tags.map((tag) => (
								<TagButton
									key={tag}
									tag={tag}
									isAdded
									onPress={() => draft.edit({ tags: without(tags, tag) })}
								/>
							))}
							<BareInput
								ref={input}
								variant="body"
								aria-label="Add tag"
								placeholder="Add tag"
								autoCapitalize="none"
								autoCorrect={false}
								enterKeyHint="done"
								blurOnSubmit={false}
								value={field.text}
								onChangeText={field.type}
								onSubmitEditing={() => field.add()}
								className="min-h-11 w-20 grow text-[16px]"
							/>
						</ScrollView>
					</PhotoTools>
				</Column>
			</View>
		</KeyboardStickyView>
	);
}
