import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CoverFan } from '@/components/covers/cover-fan';
import { PageTitle } from '@/components/layout/page-title';
import { Button } from '@/components/ui/button';
import { DangerDialog } from '@/components/ui/danger-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { useClient } from '@/hooks/use-client';
import type { EarlierJournals } from '@/services/account/earlier-journals';

export function EarlierJournalsStep({ earlier }: { readonly earlier: EarlierJournals }): ReactNode {
	const { decide } = useClient();
	const [isRemoving, setIsRemoving] = useState(false);
	const bringing = useMutation({ mutationFn: () => decide('bring') });
	const removal = useMutation({ mutationFn: () => decide('remove') });
	const held = `${counted(earlier.journalCount, 'journal')} with ${counted(earlier.entryCount, 'entry', 'entries')}`;
	return (
		<>
			<CoverFan />
			<View className="gap-3">
				<PageTitle className="text-center">Keep your earlier journals?</PageTitle>
				<Text className="text-center">{`This device still has ${held} from an earlier account for ${earlier.email}.`}</Text>
				<Text tone="muted" className="text-center">
					That account was deleted, or the server has lost it, so this may be the only
					copy. Nothing is uploaded unless you choose to.
				</Text>
			</View>
			<ErrorNotice error={bringing.error} />
			<View className="gap-3">
				<Button
					label="Bring into this account"
					isBusy={bringing.isPending}
					onPress={bringing.mutate}
				/>
				<Button
					label="Remove from this device"
					variant="tertiary"
					isDisabled={bringing.isPending}
					onPress={() => setIsRemoving(true)}
				/>
			</View>
			{isRemoving && (
				<DangerDialog
					title="Remove for good?"
					action={{ label: 'Remove', onPress: removal.mutate }}
					isBusy={removal.isPending}
					error={removal.error}
					onClose={() => setIsRemoving(false)}
				>
					<Text tone="muted">{`This deletes ${held} from this device. It can’t be undone.`}</Text>
				</DangerDialog>
			)}
		</>
	);
}
