import { useMutation } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ErrorNotice } from '@/components/ui/error-notice';
import { RowGroup } from '@/components/ui/row-group';
import { Segments } from '@/components/ui/segments';
import { useClient } from '@/hooks/use-client';

const OPTIONS = [
	{ value: 'system', label: 'System', icon: SunMoon },
	{ value: 'light', label: 'Light', icon: Sun },
	{ value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function ThemeGroup(): ReactNode {
	const { preferences } = useClient();
	const current = useStore(preferences, (values) => values.appearance);
	const { mutate, error } = useMutation({ mutationFn: preferences.update });
	return (
		<>
			<RowGroup title="Appearance">
				<Segments
					label="Appearance"
					options={OPTIONS}
					value={current}
					onChange={(appearance) => mutate({ appearance })}
				/>
			</RowGroup>
			<ErrorNotice error={error} />
		</>
	);
}
