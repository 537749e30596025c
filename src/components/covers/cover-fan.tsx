import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from './book-cover';

export function CoverFan(): ReactNode {
	return (
		<View className="flex-row items-end justify-center pb-2">
			<View className="-mr-6 -mb-1 w-24" style={{ transform: [{ rotate: '-10deg' }] }}>
				<BookCover preset={2} />
			</View>
			<View className="z-10 w-30">
				<BookCover preset={0} hasClasp />
			</View>
			<View className="-mb-1 -ml-6 w-24" style={{ transform: [{ rotate: '10deg' }] }}>
				<BookCover preset={1} />
			</View>
		</View>
	);
}
