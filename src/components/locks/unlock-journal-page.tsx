import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/covers/book-cover';
import { CoverPicture } from '@/components/covers/cover-picture';
import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { secretName } from '@/components/protection/protection-wording';
import { ForgotPassword } from '@/components/resets/forgot-password';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useGoBack } from '@/hooks/use-go-back';
import { useJournal } from '@/hooks/use-journal';
import type { Journal } from '@/services/journals/journals';
import { unlockJournal } from '@/services/locks/unlock';

import { SecretPrompt } from './secret-prompt';

function UnlockJournal({ journal }: { readonly journal: Journal }): ReactNode {
	const secret = secretName(journal.protection);
	return (
		<PageScroll className="max-w-sm items-center md:justify-center md:pb-28">
			<View className="w-24 md:w-32">
				<BookCover preset={journal.coverPreset} hasClasp>
					<CoverPicture journal={journal} />
				</BookCover>
			</View>
			<View className="w-full gap-1">
				<Text role="heading" aria-level={1} variant="title" className="text-center">
					{journal.title}
				</Text>
				<Text
					tone="muted"
					className="text-center"
				>{`Enter its ${secret} to open it.`}</Text>
			</View>
			<SecretPrompt journalId={journal.id} label={capitalize(secret)} open={unlockJournal} />
			<ForgotPassword journal={journal} />
		</PageScroll>
	);
}

export function UnlockJournalPage({ journalId }: { readonly journalId: string }): ReactNode {
	const journal = useJournal(journalId);
	// Each screen beneath this one would only ask for the same secret again.
	useAndroidBack(useGoBack('/journals', true));
	return (
		<Page parent="/journals" leavesStack>
			<Loaded from={journal}>{(loaded) => <UnlockJournal journal={loaded} />}</Loaded>
		</Page>
	);
}
