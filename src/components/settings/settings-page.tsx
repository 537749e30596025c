import type { ReactNode } from 'react';

import { useConflictArrivals } from '@/components/conflicts/use-conflict-arrivals';
import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { AwaitingUnlock } from '@/components/locks/awaiting-unlock';

import { AboutGroup } from './about-group';
import { AccountGroup } from './account-group';
import { PinGroup } from './pin-group';
import { SyncGroup } from './sync-group';
import { ThemeGroup } from './theme-group';
import { WritingGroup } from './writing-group';

export function SettingsPage(): ReactNode {
	useConflictArrivals();
	return (
		<Page>
			<PageScroll className="pt-6">
				<PageTitle>Settings</PageTitle>
				<SyncGroup />
				<AwaitingUnlock />
				<PinGroup />
				<WritingGroup />
				<ThemeGroup />
				<AccountGroup />
				<AboutGroup />
			</PageScroll>
		</Page>
	);
}
