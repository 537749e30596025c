import { usePreventScreenCapture } from 'expo-screen-capture';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { Mark } from '@/components/ui/mark';
import { useAccount } from '@/hooks/use-account';
import { useIsAppLocked, usePin } from '@/hooks/use-locks';

/** Android pictures an app before it tells it anything, so only this flag keeps the picture blank. */
function SecureWindow(): ReactNode {
	usePreventScreenCapture();
	return null;
}

function Cover(): ReactNode {
	const cover = (
		<View
			testID="switcher-cover"
			className="absolute inset-0 items-center justify-center bg-background"
		>
			<Mark size={120} />
		</View>
	);
	// An open sheet would show above an ordinary view.
	return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

/** Keeps writing out of the app switcher, and out of sight on return until the locks have decided. */
export function SwitcherCover(): ReactNode {
	const { gate, presence } = useAccount();
	const hasPin = usePin() !== null;
	const isAppLocked = useIsAppLocked();
	const phase = useStore(presence.phase);
	const isInSight = phase === 'active';
	const hasOpenJournal = useStore(gate.unlocked, (passes) =>
		[...passes.values()].some((pass) => pass.isProtected),
	);
	// Leaving locks the journal, and the guard must not drop before the picture has been taken.
	const [wasOpenInSight, setWasOpenInSight] = useState(hasOpenJournal);
	if (isInSight && wasOpenInSight !== hasOpenJournal) setWasOpenInSight(hasOpenJournal);

	if (!hasPin && !hasOpenJournal && !wasOpenInSight) return null;
	// The keypad stays in sight behind Face ID, but not in the background: a sheet may still be fading.
	const isCovered = isAppLocked ? phase === 'background' : !isInSight;
	return (
		<>
			{Platform.OS === 'android' && <SecureWindow />}
			{isCovered && <Cover />}
		</>
	);
}
