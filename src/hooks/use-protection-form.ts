import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ProtectionKind } from '@/services/journals/protection';
import type { ProtectionChange } from '@/services/locks/change-protection';
import { type ProtectionFields, protectionFormSchema } from '@/services/locks/protection-form';

export type ProtectionForm = UseFormReturn<ProtectionFields, unknown, ProtectionChange>;

export function useProtectionForm(from: ProtectionKind): ProtectionForm {
	return useForm({
		resolver: zodResolver(protectionFormSchema(from)),
		defaultValues: { kind: from, current: '', secret: '', repeat: '', isAcknowledged: false },
	});
}
