import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { BareInput } from '@/components/editor/bare-input';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';

interface Props {
	readonly value: string;
	readonly onChange: (query: string) => void;
}

export function QueryField({ value, onChange }: Props): ReactNode {
	const input = useRef<TextInput>(null);
	function clear(): void {
		onChange('');
		input.current?.focus();
	}
	return (
		<View className="flex-row items-center gap-3 rounded-control border border-field-border bg-surface pr-1 pl-4 web:-outline-offset-1 web:outline-accent web:has-[input:focus]:outline-2">
			<Icon as={Search} tone="muted" />
			<BareInput
				ref={input}
				variant="body"
				aria-label="Search entries"
				placeholder="Search entries"
				value={value}
				onChangeText={onChange}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				className="min-h-13 min-w-0 flex-1"
			/>
			{value !== '' && <IconButton icon={X} label="Clear" onPress={clear} />}
		</View>
	);
}
