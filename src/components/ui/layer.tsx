import { cn } from 'heroui-native/utils';
import {
	createContext,
	type PropsWithChildren,
	type ReactNode,
	use,
	useEffect,
	useState,
} from 'react';
import { Modal, type ModalProps, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Unless it is told, iOS turns a modal upright. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
	'portrait',
	'portrait-upside-down',
	'landscape',
];

/** Lets a layer tell the one that opened it when it is covered. */
const SetCovered = createContext<((isCovered: boolean) => void) | null>(null);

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
	const coverOuter = use(SetCovered);
	const isNested = coverOuter !== null;
	const [isCovered, setIsCovered] = useState(false);
	useEffect(() => {
		openLayers += 1;
		coverOuter?.(true);
		return (): void => {
			openLayers -= 1;
			coverOuter?.(false);
		};
	}, [coverOuter]);
	const content = (
		<View
			className={cn('flex-1', fades && 'web:animate-arrive')}
			onAccessibilityEscape={onClose}
		>
			<SetCovered value={setIsCovered}>{children}</SetCovered>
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
			aria-hidden={isCovered && Platform.OS === 'web'}
			onRequestClose={onClose}
		>
			{content}
		</Modal>
	);
}
