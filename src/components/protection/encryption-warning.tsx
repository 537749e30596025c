import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useReveal } from '@/components/layout/use-reveal';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import type { ProtectionForm } from '@/hooks/use-protection-form';

interface Props extends Pick<ProtectionForm, 'control'> {
	readonly hasPlainPast: boolean;
}

export function EncryptionWarning({ control, hasPlainPast }: Props): ReactNode {
	const { field, fieldState, formState } = useController({ control, name: 'isAcknowledged' });
	const warning = useReveal(fieldState.invalid && formState.submitCount);
	return (
		<View ref={warning} collapsable={false} className="gap-2">
			<View className="rounded-card bg-warning-wash p-1">
				<View className="gap-2 px-3 pt-3 pb-2">
					<View className="flex-row items-center gap-2">
						<Icon as={TriangleAlert} size={18} tone="warning" />
						<Text variant="label" className="flex-1">
							A passphrase can’t be recovered
						</Text>
					</View>
					<Text variant="detail">
						If you forget it, no one can ever open this journal again.
					</Text>
					<Text variant="detail">
						The server still sees your email, the journal’s title, the number, dates and
						rough sizes of its entries and photos, and when you sync.
					</Text>
					{hasPlainPast && (
						<Text variant="detail">
							What has already synced may live on in the server’s old backups and
							disks.
						</Text>
					)}
				</View>
				<OptionRow
					label="I understand"
					isSelected={field.value}
					onPress={() => field.onChange(!field.value)}
				/>
			</View>
			<FieldMessage error={fieldState.error?.message} />
		</View>
	);
}
