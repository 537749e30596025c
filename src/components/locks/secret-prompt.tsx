import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SecretField } from '@/components/ui/secret-field';
import { feelRefusal } from '@/hooks/haptics';
import { useAccount } from '@/hooks/use-account';
import { useLockout } from '@/hooks/use-locks';
import { useOnAbsence } from '@/hooks/use-on-absence';
import type { Context } from '@/services/account/context';
import { describeError } from '@/services/errors';
import { whilePresent } from '@/services/locks/relock';

import { LockoutCountdown } from './lockout-countdown';

/** How long after a key the writer may still be about to unlock. */
const EXPECTING_MS = 2000;

interface Props {
	readonly journalId: string;
	readonly label: string;
	readonly open: (context: Context, journalId: string, secret: string) => Promise<void>;
}

/** Asks for one of a journal's secrets, and shows why it was refused. */
export function SecretPrompt({ journalId, label, open }: Props): ReactNode {
	const account = useAccount();
	const lockout = useLockout(account.tries.of(journalId));
	const [secret, setSecret] = useState('');
	const { mutate, isPending, error } = useMutation({
		mutationFn: () =>
			account.precedence.claim(whilePresent(account, () => open(account, journalId, secret))),
		onError: feelRefusal,
	});
	useOnAbsence(() => setSecret(''));
	const canTry = secret !== '' && lockout === 0;

	function type(text: string): void {
		setSecret(text);
		// A long job needs a moment to stop, and unlocking would wait for that.
		void account.precedence.claim(delay(EXPECTING_MS));
	}

	return (
		<View className="w-full gap-4">
			<SecretField
				label={label}
				autoFocus
				selectTextOnFocus
				enterKeyHint="go"
				blurOnSubmit={false}
				value={secret}
				onChangeText={type}
				onSubmitEditing={() => canTry && !isPending && mutate()}
				error={error && lockout === 0 ? describeError(error) : undefined}
			/>
			<LockoutCountdown seconds={lockout} />
			<Button label="Unlock" isDisabled={!canTry} isBusy={isPending} onPress={mutate} />
		</View>
	);
}
