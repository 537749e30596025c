import { without } from 'es-toolkit';
import { cn } from 'heroui-native/utils';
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

/** With more, some may have scrolled out of sight, so the field counts them. */
const FEW_TAGS = 5;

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
	const hasMany = tags.length > FEW_TAGS;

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
								placeholder={
									hasMany ? `Add tag (${tags.length} so far)` : 'Add tag'
								}
								autoCapitalize="none"
								autoCorrect={false}
								enterKeyHint="done"
								blurOnSubmit={false}
								value={field.text}
								onChangeText={field.type}
								onSubmitEditing={() => field.add()}
								className={cn(
									'min-h-11 max-w-full grow text-[1rem]',
									hasMany ? 'w-[9rem]' : 'w-[5rem]',
								)}
							/>
						</ScrollView>
					</PhotoTools>
				</Column>
			</View>
		</KeyboardStickyView>
	);
}
