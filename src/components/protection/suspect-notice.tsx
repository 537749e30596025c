import { useMutation } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { Column } from '@/components/layout/column';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/hooks/use-account';
import { useAccountQuery } from '@/hooks/use-account-query';
import { isEntrySuspect, trustEntry } from '@/services/encryption/unsealed-arrivals';

interface Props {
	readonly entryId: string;
	readonly isBroad?: boolean;
}

export function SuspectNotice({ entryId, isBroad }: Props): ReactNode {
	const account = useAccount();
	const suspicion = useAccountQuery<boolean>(['suspect', entryId], () =>
		isEntrySuspect(account, entryId),
	);
	const { mutate, error } = useMutation({ mutationFn: () => trustEntry(account, entryId) });
	if (!suspicion.data) return null;
	return (
		<Column isBroad={isBroad} className="gap-2 pb-2">
			<Notice
				tone="warning"
				icon={ShieldAlert}
				message="This arrived unencrypted, so someone else could have written it."
				action={{ label: 'It’s mine', onPress: mutate }}
			/>
			<ErrorNotice error={error} />
		</Column>
	);
}
