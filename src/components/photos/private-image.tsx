import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

// Without pointer events, a browser's own long-press menu stays out of the way of ours.
const styles = StyleSheet.create({
	image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

interface Props extends Readonly<Pick<ImageProps, 'contentFit' | 'allowDownscaling'>> {
	readonly uri: string | undefined;
}

/** Fills its parent with a decrypted picture, which no cache keeps a copy of. */
export function PrivateImage({ uri, ...props }: Props): ReactNode {
	if (uri === undefined) return null;
	return (
		<Image
			source={{ uri }}
			cachePolicy="none"
			loading="eager"
			accessibilityLabel=""
			accessibilityIgnoresInvertColors
			style={styles.image}
			{...props}
		/>
	);
}
