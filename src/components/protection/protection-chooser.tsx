import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useReveal } from '@/components/layout/use-reveal';
import { FormField } from '@/components/ui/form-field';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { SecretField } from '@/components/ui/secret-field';
import type { ProtectionForm } from '@/hooks/use-protection-form';
import type { Journal } from '@/services/journals/journals';

import { DownloadNotice } from './download-notice';
import { EncryptionWarning } from './encryption-warning';
import { PROTECTIONS, secretName } from './protection-wording';
import { StrengthMeter } from './strength-meter';

const KINDS = ['none', 'password', 'encrypted'] as const;

interface Props {
	readonly form: ProtectionForm;
	/** Left out for a journal that doesn't exist yet. */
	readonly journal?: Journal;
	readonly onSubmit: () => void;
}

export function ProtectionChooser({ form, journal, onSubmit }: Props): ReactNode {
	const { control } = form;
	const { value: kind, onChange } = useController({ control, name: 'kind' }).field;
	const secret = useWatch({ control, name: 'secret' });
	const from = journal?.protection ?? 'none';
	const name = secretName(kind);
	const field = { control, as: SecretField, onSubmitEditing: onSubmit };
	// What a choice asks for appears beneath the options, which on a phone is out of sight.
	const foot = useReveal(kind !== from && kind);

	return (
		<View className="gap-5">
			<View role="group" aria-label="Protection">
				<RowGroup title={journal ? undefined : 'Protection'}>
					{KINDS.map((option) => (
						<OptionRow
							key={option}
							{...PROTECTIONS[option]}
							isSelected={option === kind}
							onPress={() => {
								onChange(option);
								form.clearErrors();
							}}
						/>
					))}
				</RowGroup>
				<View ref={foot} collapsable={false} />
			</View>
			{kind === 'encrypted' && (
				<EncryptionWarning
					control={control}
					hasPlainPast={journal !== undefined && from !== 'encrypted'}
				/>
			)}
			{journal && [from, kind].includes('encrypted') && (
				<DownloadNotice journalId={journal.id} />
			)}
			{from !== 'none' && (
				<FormField {...field} name="current" label={`Current ${secretName(from)}`} />
			)}
			{kind !== 'none' && (
				<>
					<View className="gap-3">
						<FormField
							{...field}
							name="secret"
							label={from === 'none' ? capitalize(name) : `New ${name}`}
						/>
						<StrengthMeter secret={secret} />
					</View>
					<FormField {...field} name="repeat" label={`Repeat ${name}`} />
				</>
			)}
		</View>
	);
}
