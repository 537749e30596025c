import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { LockoutCountdown } from '@/components/locks/lockout-countdown';
import { usePinCheck } from '@/components/pin/use-pin-check';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Loaded } from '@/components/ui/loaded';
import { journalPath } from '@/hooks/paths';
import { useAccount } from '@/hooks/use-account';
import { useGoBack } from '@/hooks/use-go-back';
import { useJournal } from '@/hooks/use-journal';
import { useLockout } from '@/hooks/use-locks';
import { useProtectionForm } from '@/hooks/use-protection-form';
import { useShowToast } from '@/hooks/use-toast';
import type { Journal } from '@/services/journals/journals';
import { changeProtection, type ProtectionChange } from '@/services/locks/change-protection';
import { IncorrectSecretError } from '@/services/locks/check-secret';
import { whilePresent } from '@/services/locks/relock';

import { ProtectionChooser } from './protection-chooser';
import { describeChange } from './protection-wording';

function ChangeProtection({ journal }: { readonly journal: Journal }): ReactNode {
	const account = useAccount();
	const goBack = useGoBack(journalPath(journal.id));
	const showToast = useShowToast();
	const pinCheck = usePinCheck();
	const lockout = useLockout(account.tries.of(journal.id));
	const form = useProtectionForm(journal.protection);
	const words = describeChange(
		journal.protection,
		useWatch({ control: form.control, name: 'kind' }),
	);
	const { mutate, isPending, error } = useMutation({
		mutationFn: (change: ProtectionChange) =>
			whilePresent(account, () => changeProtection(account, journal.id, change)),
		onError(refusal) {
			if (refusal instanceof IncorrectSecretError)
				form.setError('current', { message: refusal.message }, { shouldFocus: true });
		},
	});

	function onSuccess(): void {
		if (words) showToast({ message: words.done });
		goBack();
	}

	function submit(): void {
		if (isPending || lockout > 0) return;
		void form.handleSubmit((change) => pinCheck.ask(() => mutate(change, { onSuccess })))();
	}

	return (
		<PageScroll>
			<PageTitle>Protection</PageTitle>
			<ProtectionChooser form={form} journal={journal} onSubmit={submit} />
			{!(error instanceof IncorrectSecretError) && <ErrorNotice error={error} />}
			<LockoutCountdown seconds={lockout} />
			{words && (
				<Button
					label={words.action}
					isDisabled={lockout > 0}
					isBusy={isPending}
					onPress={submit}
				/>
			)}
			{pinCheck.prompt}
		</PageScroll>
	);
}

export function ProtectionPage({ journalId }: { readonly journalId: string }): ReactNode {
	const journal = useJournal(journalId);
	return (
		<Page parent={journalPath(journalId)}>
			<Loaded from={journal}>{(loaded) => <ChangeProtection journal={loaded} />}</Loaded>
		</Page>
	);
}
