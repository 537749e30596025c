import { useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/providers/palette-provider';

import type { Action } from './button';
import { IconButton } from './icon-button';
import { Layer } from './layer';
import { Row } from './row';

interface MenuItem extends Action {
	readonly icon: LucideIcon;
	readonly tone?: Tone;
}

interface Props {
	readonly label: string;
	readonly items: readonly MenuItem[];
}

export function Menu({ label, items }: Props): ReactNode {
	const trigger = useRef<View>(null);
	const isFocused = useIsFocused();
	const window = useWindowDimensions();
	const [corner, setCorner] = useState<{ top: number; right: number } | null>(null);

	function open(): void {
		trigger.current?.measureInWindow((x, y, width, height) =>
			setCorner({ top: y + height + 4, right: window.width - x - width }),
		);
	}
	function close(): void {
		setCorner(null);
	}

	return (
		<View ref={trigger} collapsable={false}>
			<IconButton icon={Ellipsis} label={label} onPress={open} />
			{corner && isFocused && (
				<Layer label={label} onClose={close}>
					<View
						className="absolute inset-0"
						onStartShouldSetResponder={() => true}
						onResponderRelease={close}
					/>
					<View
						className="absolute min-w-60 rounded-card bg-overlay p-1 shadow-overlay"
						style={corner}
					>
						{items.map((item) => (
							<Row
								key={item.label}
								{...item}
								onPress={() => {
									close();
									item.onPress();
								}}
							/>
						))}
					</View>
				</Layer>
			)}
		</View>
	);
}
