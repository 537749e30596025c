import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { CoverChooser } from '@/components/covers/cover-chooser';
import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { usePinCheck } from '@/components/pin/use-pin-check';
import { ProtectionChooser } from '@/components/protection/protection-chooser';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormField } from '@/components/ui/form-field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import type { CoverPhotoField } from '@/hooks/use-cover-photo';
import { useGoBack } from '@/hooks/use-go-back';
import { useKeptThroughLocks } from '@/hooks/use-kept-through-locks';
import { useProtectionForm } from '@/hooks/use-protection-form';
import { type JournalForm, journalFormSchema } from '@/services/journals/journal-form';
import type { ProtectionChoice } from '@/services/locks/protection-choice';

interface Props extends PropsWithChildren {
	readonly heading: string;
	readonly parent: Href;
	readonly initial: JournalForm;
	readonly coverPhoto: CoverPhotoField;
	readonly save: (form: JournalForm, protection: ProtectionChoice) => Promise<unknown>;
	readonly offersProtection?: boolean;
	/** Lets the page go without asking about unsaved changes. */
	readonly canDiscard?: boolean;
}

export function JournalFormPage({
	heading,
	parent,
	initial,
	coverPhoto,
	save,
	offersProtection = false,
	canDiscard = false,
	children,
}: Props): ReactNode {
	const goBack = useGoBack(parent);
	const { control, handleSubmit, formState, subscribe, reset } = useForm({
		resolver: zodResolver(journalFormSchema),
		defaultValues: initial,
	});
	useKeptThroughLocks({ subscribe, reset });
	const protection = useProtectionForm('none');
	const pinCheck = usePinCheck();
	const cover = useController({ control, name: 'coverPreset' }).field;
	const { mutate, isPending, isSuccess, error } = useMutation({
		mutationFn: (values: Parameters<Props['save']>) => save(...values),
	});

	// In an effect, so that the guard has seen the save before the page is left.
	const leave = useEffectEvent(goBack);
	useEffect(() => {
		if (isSuccess) leave();
	}, [isSuccess]);

	function submit(): void {
		if (isPending || isSuccess || coverPhoto.isBusy) return;
		void handleSubmit((form) =>
			protection.handleSubmit(({ next }) => {
				if (next.kind === 'none') mutate([form, next]);
				else pinCheck.ask(() => mutate([form, next]));
			})(),
		)();
	}

	return (
		<Page
			parent={parent}
			tools={
				<Button
					label="Save"
					isBusy={isPending || coverPhoto.isBusy}
					onPress={submit}
					className="mr-3 min-h-11"
				/>
			}
		>
			<PageScroll>
				<PageTitle>{heading}</PageTitle>
				<ErrorNotice error={error} />
				<FormField
					control={control}
					name="title"
					label="Journal title"
					placeholder="Daily, Travels, Dreams…"
					enterKeyHint="done"
					onSubmitEditing={Platform.OS === 'web' ? submit : undefined}
				/>
				<CoverChooser value={cover.value} onChange={cover.onChange} photo={coverPhoto} />
				{offersProtection && <ProtectionChooser form={protection} onSubmit={submit} />}
				{children}
			</PageScroll>
			{pinCheck.prompt}
			<LeaveGuard
				hasChanges={
					(formState.isDirty || coverPhoto.isChanged) && !isSuccess && !canDiscard
				}
			/>
		</Page>
	);
}
