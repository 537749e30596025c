import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BookCover } from '@/components/covers/book-cover';
import { CoverPicture } from '@/components/covers/cover-picture';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { journalPath } from '@/hooks/paths';
import { useReadingAhead } from '@/hooks/use-first-entries';
import { useIsJournalLocked } from '@/hooks/use-locks';
import type { Journal } from '@/services/journals/journals';

function ShelfBook({ journal }: { readonly journal: Journal }): ReactNode {
	const router = useRouter();
	const entries = counted(journal.entryCount, 'entry', 'entries');
	const isLocked = useIsJournalLocked(journal.id);
	const standing = isLocked ? ', locked' : ', unlocked';
	const isProtected = isLocked || journal.protection !== 'none';
	return (
		<Pressable
			role="button"
			aria-label={`${journal.title}, ${entries}${isProtected ? standing : ''}`}
			onPress={() => router.navigate(journalPath(journal.id))}
			className="rounded-lg active:scale-98 web:transition-transform web:hover:-translate-y-1"
		>
			<BookCover preset={journal.coverPreset} hasClasp={isProtected} isUnlocked={!isLocked}>
				<CoverPicture journal={journal} isSharp />
			</BookCover>
			<Text variant="heading" numberOfLines={2} className="mt-3 text-left leading-[1.5rem]">
				{journal.title}
			</Text>
			<Text variant="detail" tone="muted" className="mt-0.5">
				{entries}
			</Text>
		</Pressable>
	);
}

export function Shelf({ journals }: { readonly journals: readonly Journal[] }): ReactNode {
	useReadingAhead();
	return (
		<View className="-mx-2.5 flex-row flex-wrap gap-y-7 md:-mx-4">
			{journals.map((journal) => (
				<View
					key={journal.id}
					className="w-1/2 px-2.5 sm:w-[33.33%] md:px-4 lg:w-1/4 xl:w-1/5"
				>
					<ShelfBook journal={journal} />
				</View>
			))}
		</View>
	);
}
