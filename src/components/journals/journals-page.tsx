import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { useConflictArrivals } from '@/components/conflicts/use-conflict-arrivals';
import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { ResetNotices } from '@/components/resets/reset-notices';
import { OfflineMark } from '@/components/sync/offline-mark';
import { SyncNotices } from '@/components/sync/sync-notices';
import { Loaded } from '@/components/ui/loaded';
import { useShelf } from '@/hooks/use-shelf';
import { useSyncNow } from '@/hooks/use-sync';

import { EmptyShelf } from './empty-shelf';
import { Shelf } from './shelf';

export function JournalsPage(): ReactNode {
	const router = useRouter();
	const journals = useShelf();
	const sync = useSyncNow();
	useConflictArrivals();
	const onPress = (): void => router.navigate('/journals/new');
	return (
		<Page isBroad add={{ label: 'New journal', onPress }}>
			<PageScroll
				isBroad
				className="pt-6 pb-28"
				refreshControl={
					<RefreshControl refreshing={sync.isRunning} onRefresh={sync.start} />
				}
			>
				<View>
					<View className="flex-row flex-wrap items-center justify-between">
						<PageTitle>Journals</PageTitle>
						<OfflineMark />
					</View>
					<SyncNotices />
					<ResetNotices />
				</View>
				<Loaded from={journals}>
					{(list) =>
						list.length > 0 ? (
							<Shelf journals={list} />
						) : (
							<EmptyShelf onCreate={onPress} />
						)
					}
				</Loaded>
			</PageScroll>
		</Page>
	);
}
