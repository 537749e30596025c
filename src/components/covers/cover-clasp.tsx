import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** The brass catch, with a padlock on it, that wraps round the edge of a protected book. */
export function CoverClasp({ isUnlocked }: { readonly isUnlocked: boolean }): ReactNode {
	return (
		<View className="absolute inset-y-0 right-[-2.5%] w-[30%]">
			<Svg viewBox="-0.5 0 37 30" width="100%" height="100%">
				<Path d="M13 4h20v26H13a13 13 0 0 1 0-26z" fill="#0000004d" />
				<Path
					d="M13 2h20a3 3 0 0 1 3 3v20a3 3 0 0 1-3 3H13a13 13 0 0 1 0-26z"
					fill="#e2b764"
					stroke="#6b471680"
					strokeWidth={0.8}
				/>
				<Path d="M33 2a3 3 0 0 1 3 3v20a3 3 0 0 1-3 3z" fill="#b98c3d" />
				<Path
					d={isUnlocked ? 'M18 14v-3a3 3 0 0 1 6 0v1.5' : 'M12 14v-2.5a3 3 0 0 1 6 0V14'}
					fill="none"
					stroke="#3d1511"
					strokeWidth={1.4}
				/>
				<Path
					d="M11.5 13.5h7A1.5 1.5 0 0 1 20 15v4.5a1.5 1.5 0 0 1-1.5 1.5h-7a1.5 1.5 0 0 1-1.5-1.5V15a1.5 1.5 0 0 1 1.5-1.5z"
					fill="#3d1511"
				/>
			</Svg>
		</View>
	);
}
