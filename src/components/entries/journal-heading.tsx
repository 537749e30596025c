import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/covers/book-cover';
import { CoverPicture } from '@/components/covers/cover-picture';
import { Column } from '@/components/layout/column';
import { PageTitle } from '@/components/layout/page-title';
import { ConversionNotice } from '@/components/protection/conversion-notice';
import { SyncNotices } from '@/components/sync/sync-notices';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import type { Journal } from '@/services/journals/journals';

export function JournalHeading({ journal }: { readonly journal: Journal }): ReactNode {
	return (
		<Column className="pt-1 pb-2">
			<View className="flex-row items-center gap-4">
				<View className="w-15">
					<BookCover
						preset={journal.coverPreset}
						hasClasp={journal.protection !== 'none'}
						isUnlocked
						isSmall
					>
						<CoverPicture journal={journal} />
					</BookCover>
				</View>
				<View className="flex-1">
					<PageTitle inset={100} className="text-left">
						{journal.title}
					</PageTitle>
					<Text variant="detail" tone="muted">
						{counted(journal.entryCount, 'entry', 'entries')}
					</Text>
				</View>
			</View>
			<ConversionNotice journalId={journal.id} className="pt-4" />
			<SyncNotices />
		</Column>
	);
}
