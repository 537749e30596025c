import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';

import { AccountGroup } from './account-group';
import { SyncGroup } from './sync-group';
import { ThemeGroup } from './theme-group';

export function SettingsPage(): ReactNode {
	return (
		<Page>
			<PageScroll className="pt-6">
				<PageTitle>Settings</PageTitle>
				<SyncGroup />
				<ThemeGroup />
				<AccountGroup />
			</PageScroll>
		</Page>
	);
}
