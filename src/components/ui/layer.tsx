import { cn } from 'heroui-native/utils';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { Modal, type ModalProps, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Unless it is told, iOS turns a modal upright. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
	'portrait',
	'portrait-upside-down',
	'landscape',
];

const IsInLayer = createContext(false);

let openLayers = 0;

/** A sheet, a menu or a photo has the writer's attention. */
export function isLayerOpen(): boolean {
	return openLayers > 0;
}

interface Props extends PropsWithChildren {
	readonly label: string;
	/** For Android's Back, the Escape key and VoiceOver's scrub. */
	readonly onClose: () => void;
	readonly fades?: boolean;
}

/** Fills the window, above everything else, for as long as it is mounted. */
export function Layer({ label, onClose, fades = false, children }: Props): ReactNode {
	const isNested = use(IsInLayer);
	useEffect(() => {
		openLayers += 1;
		return (): void => void (openLayers -= 1);
	}, []);
	const content = (
		<View
			className={cn('flex-1', fades && 'web:animate-arrive')}
			onAccessibilityEscape={onClose}
		>
			<IsInLayer value>{children}</IsInLayer>
		</View>
	);
	// Told to close a modal that has another above it, iOS closes only the upper one. The lower would
	// stay for good, frozen, and in front of any lock.
	if (isNested && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={ORIENTATIONS}
			// In a browser, the modal's own fade would hold back Escape and the focus until it ends.
			animationType={fades && Platform.OS !== 'web' ? 'fade' : 'none'}
			aria-label={label}
			onRequestClose={onClose}
		>
			{content}
		</Modal>
	);
}
