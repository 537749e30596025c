import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useShelf } from '@/hooks/use-shelf';

import { DeletionForm } from './deletion-form';

export function DeleteAccountPage(): ReactNode {
	const { user } = useAccount();
	const journals = useShelf();
	return (
		<Page parent="/settings">
			<PageScroll>
				<PageTitle>Delete account</PageTitle>
				<Text tone="muted">
					This deletes the account of <Text variant="label">{user.email}</Text>, with
					every journal, entry and photo in it, from the server and from this device. Your
					other devices are cleared when they next connect, unsynced writing included.
				</Text>
				<Loaded from={journals}>{(list) => <DeletionForm journals={list} />}</Loaded>
			</PageScroll>
		</Page>
	);
}
