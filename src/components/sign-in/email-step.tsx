import { emailStartSchema } from '@clasp/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CoverFan } from '@/components/covers/cover-fan';
import { PageTitle } from '@/components/layout/page-title';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useClient } from '@/hooks/use-client';
import { describeError } from '@/services/errors';

import { ProviderButtons } from './provider-buttons';

interface Props {
	readonly email: string;
	readonly hasExpired: boolean;
	readonly onSent: (email: string) => void;
}

export function EmailStep({ email, hasExpired, onSent }: Props): ReactNode {
	const client = useClient();
	const wasDeleted = useStore(client.wasDeleted);
	const { control, handleSubmit, setError, formState } = useForm({
		resolver: zodResolver(emailStartSchema),
		defaultValues: { email },
	});

	const send = handleSubmit(async (form) => {
		try {
			await client.sendCode(form.email);
			onSent(form.email);
		} catch (error) {
			setError('email', { message: describeError(error) });
		}
	});
	function submit(): void {
		if (!formState.isSubmitting) void send();
	}

	return (
		<>
			<CoverFan />
			<View className="items-center gap-1">
				<PageTitle>Clasp</PageTitle>
				<Text variant="excerpt" tone="muted" className="text-center text-base">
					A journal for your eyes only.
				</Text>
			</View>
			{wasDeleted && (
				<Notice message="Your account has been deleted, and its journals removed from this device." />
			)}
			{hasExpired && (
				<Notice message="You’ve been signed out. Your writing is still on this device, and syncs once you sign in again." />
			)}
			<View className="gap-4">
				<FormField
					control={control}
					name="email"
					label="Email"
					placeholder="you@example.com"
					inputMode="email"
					autoComplete="email"
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="send"
					onSubmitEditing={submit}
				/>
				<Button label="Send code" isBusy={formState.isSubmitting} onPress={submit} />
				<ProviderButtons />
				<Text variant="detail" tone="muted" className="text-center">
					New here? Signing in opens a free account.
				</Text>
			</View>
		</>
	);
}
