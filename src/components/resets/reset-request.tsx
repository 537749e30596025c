import { LIMITS } from '@clasp/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { CodeForm } from '@/components/sign-in/code-form';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAccount } from '@/hooks/use-account';
import type { Journal } from '@/services/journals/journals';
import { sendResetCode, startReset } from '@/services/resets/forgot-password';

export function ResetRequest({ journal }: { readonly journal: Journal }): ReactNode {
	const account = useAccount();
	const [hasCode, setHasCode] = useState(false);
	const sendCode = (): Promise<void> => sendResetCode(account, journal.id);
	const sending = useMutation({ mutationFn: sendCode, onSuccess: () => setHasCode(true) });

	if (hasCode) {
		return (
			<>
				<Text tone="muted">
					{`To start the wait, enter the ${LIMITS.codeDigits}-digit code sent to `}
					<Text variant="label">{account.user.email}</Text>
				</Text>
				<CodeForm
					busyLabel="Checking…"
					onSubmit={(code) => startReset(account, journal.id, code)}
					onResend={sendCode}
				/>
			</>
		);
	}
	return (
		<>
			<Text>
				{journal.protection === 'encrypted'
					? 'No one can open this journal without its passphrase, not even Clasp. All you can do is delete it, with everything in it.'
					: 'You can remove this journal’s password and keep everything in it.'}
			</Text>
			<Text tone="muted">
				{`It takes a code from your email, then a wait of ${LIMITS.resetDays} days. All your devices show the request meanwhile, so no one can do this behind your back.`}
			</Text>
			<ErrorNotice error={sending.error} />
			<Button label="Send code" isBusy={sending.isPending} onPress={sending.mutate} />
			{/* Going to read the mail can lock the app, which closes this sheet. */}
			<TextButton label="I already have a code" onPress={() => setHasCode(true)} />
		</>
	);
}
