import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useCallback } from 'react';
import { Platform } from 'react-native';

import { useConflictArrivals } from '@/components/conflicts/use-conflict-arrivals';
import { Page } from '@/components/layout/page';
import { OfflineMark } from '@/components/sync/offline-mark';
import { IconButton } from '@/components/ui/icon-button';
import { Unloaded } from '@/components/ui/loaded';
import { entryPath, journalPath } from '@/hooks/paths';
import { useAccount } from '@/hooks/use-account';
import { useEntryList } from '@/hooks/use-entry-list';
import { useJournal } from '@/hooks/use-journal';
import { useLastShelf } from '@/hooks/use-shelf';
import { useSyncNow } from '@/hooks/use-sync';
import { newEntryId } from '@/services/entries/drafts';
import { lockJournal } from '@/services/locks/relock';

import { EntryList } from './entry-list';

export function EntryListPage({ journalId }: { readonly journalId: string }): ReactNode {
	const account = useAccount();
	const router = useRouter();
	const journal = useJournal(journalId, useLastShelf());
	// Here, so that it doesn't wait for the journal to be read and drawn.
	const list = useEntryList(journalId);
	const sync = useSyncNow();
	const write = useCallback(
		() => router.push(entryPath({ journalId, entryId: newEntryId(account) })),
		[router, journalId, account],
	);
	useConflictArrivals(journalId);
	if (!journal.data)
		return (
			<Page parent="/journals">
				<Unloaded from={journal} />
			</Page>
		);

	const tools = (
		<>
			<OfflineMark />
			{Platform.OS === 'web' && (
				<IconButton
					icon={RefreshCw}
					label="Refresh"
					isBusy={sync.isRunning}
					onPress={sync.start}
				/>
			)}
			{journal.data.protection !== 'none' && (
				<IconButton
					icon={Lock}
					label="Lock now"
					onPress={() => lockJournal(account, journalId)}
				/>
			)}
			<IconButton
				icon={SlidersHorizontal}
				label="Edit journal"
				onPress={() => router.navigate(`${journalPath(journalId)}/edit`)}
			/>
		</>
	);
	return (
		<Page parent="/journals" tools={tools} add={{ label: 'New entry', onPress: write }}>
			<EntryList journal={journal.data} list={list} onWrite={write} />
		</Page>
	);
}
