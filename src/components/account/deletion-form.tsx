import { useMutation } from '@tanstack/react-query';
import { capitalize, sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { usePinCheck } from '@/components/pin/use-pin-check';
import { secretName } from '@/components/protection/protection-wording';
import { Button } from '@/components/ui/button';
import { DeletionField } from '@/components/ui/deletion-field';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { SecretField } from '@/components/ui/secret-field';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { useClient } from '@/hooks/use-client';
import { isDeletionWord, SecretRefusedError } from '@/services/account/delete-account';
import type { Journal } from '@/services/journals/journals';

function describeLoss(journals: readonly Journal[]): string {
	if (journals.length === 0) return 'This can’t be undone.';
	const entries = counted(
		sumBy(journals, ({ entryCount }) => entryCount),
		'entry',
		'entries',
	);
	return `${counted(journals.length, 'journal')} and ${entries} will be gone for good.`;
}

export function DeletionForm({ journals }: { readonly journals: readonly Journal[] }): ReactNode {
	const client = useClient();
	const account = useAccount();
	const pinCheck = usePinCheck();
	const [confirmation, setConfirmation] = useState('');
	const [secrets, setSecrets] = useState<Record<string, string>>({});
	const { mutate, reset, isPending, error } = useMutation({
		mutationFn: () => client.deleteAccount(account, { confirmation, secrets }),
	});
	const refusal = error instanceof SecretRefusedError ? error : null;
	const guarded = journals.filter(({ protection }) => protection !== 'none');
	const isComplete = isDeletionWord(confirmation) && guarded.every(({ id }) => secrets[id]);

	function submit(): void {
		if (isComplete && !isPending) pinCheck.ask(mutate);
	}

	function typeSecret(journalId: string, secret: string): void {
		if (refusal?.journalId === journalId) reset();
		setSecrets({ ...secrets, [journalId]: secret });
	}

	return (
		<View className="gap-5">
			<Notice tone="warning" message={describeLoss(journals)} />
			{guarded.map(({ id, title, protection }) => (
				<SecretField
					key={id}
					label={`${capitalize(secretName(protection))} of “${title}”`}
					value={secrets[id] ?? ''}
					error={refusal?.journalId === id ? refusal.message : undefined}
					onChangeText={(secret) => typeSecret(id, secret)}
				/>
			))}
			{guarded.length > 0 && (
				<Text variant="detail" tone="muted" className="-mt-2">
					If you’ve forgotten one, open that journal and follow its “Forgot” link first.
				</Text>
			)}
			<DeletionField
				value={confirmation}
				onChangeText={setConfirmation}
				onSubmitEditing={submit}
			/>
			{!refusal && <ErrorNotice error={error} />}
			<Button
				label="Delete account"
				variant="danger"
				isDisabled={!isComplete}
				isBusy={isPending}
				onPress={submit}
			/>
			{pinCheck.prompt}
		</View>
	);
}
