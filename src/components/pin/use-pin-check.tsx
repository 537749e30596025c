import { type ReactNode, useEffect, useRef, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useAccount } from '@/hooks/use-account';
import { usePin } from '@/hooks/use-locks';

import { Keypad } from './keypad';

interface Props {
	readonly action: () => void;
	readonly onClose: () => void;
}

function PinPrompt({ action, onClose }: Props): ReactNode {
	const { appLock } = useAccount();
	const length = usePin()?.length;
	const isOpen = useRef(false);
	useEffect(() => {
		isOpen.current = true;
		return (): void => void (isOpen.current = false);
	}, []);

	async function confirm(digits: string): Promise<void> {
		await appLock.check(digits);
		// Closing the prompt during the check still calls the action off.
		if (!isOpen.current) return;
		onClose();
		action();
	}

	return (
		<Sheet title="Confirm your PIN" onClose={onClose}>
			<Keypad length={length} hint="So that only you can do this" onSubmit={confirm} />
		</Sheet>
	);
}

interface PinCheck {
	/** Runs `action` once the PIN has been entered again, or at once if there is no PIN. */
	readonly ask: (action: () => void) => void;
	/** Render it inside the sheet that asks, if one does: iOS shows no two side by side. */
	readonly prompt: ReactNode;
}

export function usePinCheck(): PinCheck {
	const hasPin = usePin() !== null;
	const [waiting, setWaiting] = useState<Pick<Props, 'action'> | null>(null);
	return {
		ask: (action) => (hasPin ? setWaiting({ action }) : action()),
		prompt: hasPin && waiting && <PinPrompt {...waiting} onClose={() => setWaiting(null)} />,
	};
}
