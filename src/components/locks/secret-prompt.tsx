import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SecretField } from '@/components/ui/secret-field';
import { feelRefusal } from '@/hooks/haptics';
import { useAccount } from '@/hooks/use-account';
import { useExpecting } from '@/hooks/use-expecting';
import { useLockout } from '@/hooks/use-locks';
import { useOnAbsence } from '@/hooks/use-on-absence';
import type { Context } from '@/services/account/context';
import { describeError } from '@/services/errors';
import { whilePresent } from '@/services/locks/relock';

import { LockoutCountdown } from './lockout-countdown';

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
	const expecting = useExpecting();
	const { mutate, isPending, error } = useMutation({
		mutationFn: () =>
			account.precedence.claim(whilePresent(account, () => open(account, journalId, secret))),
		onError: feelRefusal,
		onSettled: expecting.stop,
	});
	useOnAbsence(() => setSecret(''));
	const canTry = secret !== '' && lockout === 0;

	return (
		<View className="w-full gap-4">
			<SecretField
				label={label}
				autoFocus
				selectTextOnFocus
				enterKeyHint="go"
				blurOnSubmit={false}
				value={secret}
				onChangeText={(text) => {
					setSecret(text);
					expecting.start();
				}}
				onSubmitEditing={() => canTry && !isPending && mutate()}
				error={error && lockout === 0 ? describeError(error) : undefined}
			/>
			<LockoutCountdown seconds={lockout} />
			<Button label="Unlock" isDisabled={!canTry} isBusy={isPending} onPress={mutate} />
		</View>
	);
}
