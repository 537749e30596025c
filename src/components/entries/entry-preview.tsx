import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { EntryThumbnail } from '@/components/photos/entry-thumbnail';
import { EntryCaution } from '@/components/protection/entry-caution';
import { SyncBadge } from '@/components/sync/sync-badge';
import { MarkedText } from '@/components/ui/marked-text';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { conflictPath, entryPath } from '@/hooks/paths';
import { wallClockOf } from '@/services/entries/entry-date';
import type { EntryOverview } from '@/services/entries/entry-overview';
import type { Hit } from '@/services/search/search';

import { TagChips } from './tag-chips';

const TAGS_SHOWN = 6;

function captionOf(entry: EntryOverview, journalTitle?: string): string {
	const date = wallClockOf(entry);
	if (journalTitle !== undefined) return `${format(date, 'd MMMM yyyy')} · ${journalTitle}`;
	const when = format(date, 'EEE d MMM, HH:mm');
	return entry.unreadable
		? when
		: `${when} · ${counted(entry.wordCount, 'word').replace(' ', '\u00A0')}`;
}

/** An entry's card. It opens the editor, or the Conflict Resolver if there are two versions. */
export const EntryPreview = memo(function EntryPreview({
	entry,
	marked,
	journalTitle,
}: {
	readonly entry: EntryOverview;
	/** What a search found, shown in place of the title and the opening words. */
	readonly marked?: Pick<Hit, 'title' | 'excerpt'>;
	/** For a list that mixes journals and has no month headings. */
	readonly journalTitle?: string;
}): ReactNode {
	const router = useRouter();
	const { id: entryId, journalId, photos, excerpt, syncState } = entry;
	const title = entry.title.trim();
	const pathOf = syncState === 'conflict' ? conflictPath : entryPath;
	return (
		<Pressable
			role="button"
			onPress={() => router.navigate(pathOf({ journalId, entryId }))}
			className="gap-3 rounded-card bg-surface px-4.5 py-4 shadow-surface hover:ring-1 hover:ring-separator active:opacity-70"
		>
			<View className="flex-row items-start gap-3">
				<View className="flex-1 gap-1">
					{title !== '' && (
						<MarkedText
							variant="heading"
							numberOfLines={marked ? undefined : 2}
							runs={marked?.title ?? [{ text: title, isMarked: false }]}
						/>
					)}
					{excerpt !== '' && (
						<MarkedText
							variant="excerpt"
							runs={marked?.excerpt ?? [{ text: excerpt, isMarked: false }]}
						/>
					)}
					{title === '' && excerpt === '' && !entry.unreadable && (
						<Text variant="heading" tone="muted">
							Untitled
						</Text>
					)}
					<EntryCaution entry={entry} />
				</View>
				{photos[0] && (
					<EntryThumbnail journalId={journalId} photo={photos[0]} count={photos.length} />
				)}
			</View>
			<TagChips tags={entry.tags} most={TAGS_SHOWN} />
			<View className="flex-row items-center gap-3">
				<Text variant="caption" tone="muted" className="flex-1">
					{captionOf(entry, journalTitle)}
				</Text>
				<SyncBadge state={syncState} />
			</View>
		</Pressable>
	);
});
