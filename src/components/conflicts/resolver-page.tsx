import { useRouter } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { EarlierPassphraseNotice } from '@/components/protection/earlier-passphrase';
import { SuspectNotice } from '@/components/protection/suspect-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Signpost } from '@/components/ui/signpost';
import { Text } from '@/components/ui/text';
import { entryPath, journalPath } from '@/hooks/paths';
import { useAccountQuery } from '@/hooks/use-account-query';
import { useResolution } from '@/hooks/use-resolution';
import { type Conflict, getConflict, isDeletion } from '@/services/conflicts/conflicts';
import type { EntryAddress } from '@/services/entries/read-entry';

import { ResolutionBar, safestFor } from './resolution-bar';
import { Versions } from './versions';

function describeChoice(conflict: Conflict): string {
	if ([conflict.mine, conflict.other].some(isDeletion))
		return 'This entry was edited in one place and deleted in another.';
	return safestFor(conflict) === 'both'
		? 'This was changed in two places. Keep one version, or both as two entries.'
		: 'This entry was changed in two places, and a damaged version can’t be read.';
}

function Resolver({ conflict }: { readonly conflict: Conflict }): ReactNode {
	const router = useRouter();
	const { mutate, isPending, error } = useResolution(conflict);
	const { mine, other } = conflict;
	const edit = (
		<IconButton
			icon={Pencil}
			label="Edit this device’s version"
			onPress={() => router.dismissTo(entryPath(conflict))}
		/>
	);
	return (
		<Page isBroad parent={journalPath(conflict.journalId)} tools={!isDeletion(mine) && edit}>
			<SuspectNotice isBroad entryId={conflict.entryId} />
			<PageScroll isBroad className="gap-5">
				<View className="gap-2">
					<PageTitle>Resolve conflict</PageTitle>
					<Text tone="muted">{describeChoice(conflict)}</Text>
				</View>
				{[mine.unreadable, other.unreadable].includes('sealed') && (
					<EarlierPassphraseNotice journalId={conflict.journalId} />
				)}
				<Versions conflict={conflict} />
			</PageScroll>
			<ResolutionBar conflict={conflict} isBusy={isPending} error={error} onChoose={mutate} />
		</Page>
	);
}

export function ResolverPage({ journalId, entryId }: EntryAddress): ReactNode {
	const conflict = useAccountQuery<Conflict | null>(['conflict', entryId], (account) =>
		getConflict(account, { journalId, entryId }),
	);
	// A link must not show one journal's entry under the address of another.
	if (conflict.data?.journalId === journalId) return <Resolver conflict={conflict.data} />;
	return (
		<Page parent={journalPath(journalId)}>
			<Loaded from={conflict}>
				{() => (
					<Signpost
						icon={BookCheck}
						title="Nothing to resolve"
						detail="This entry has no other version."
					/>
				)}
			</Loaded>
		</Page>
	);
}
