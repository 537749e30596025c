import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useAccount } from '@/hooks/use-account';
import { useShowToast } from '@/hooks/use-toast';
import { ClaspError } from '@/services/errors';
import { choosePin } from '@/services/pin/pin-settings';

import { Keypad } from './keypad';

export function ChoosePinSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
	const account = useAccount();
	const showToast = useShowToast();
	/** The PIN being replaced, until the writer has entered it. */
	const [unproven, setUnproven] = useState(account.appLock.state.getState().pin);
	const [chosen, setChosen] = useState<string | null>(null);

	async function prove(digits: string): Promise<void> {
		await account.appLock.check(digits);
		setUnproven(null);
	}

	async function repeat(digits: string): Promise<void> {
		if (digits !== chosen) {
			setChosen(null);
			throw new ClaspError('The two didn’t match. Choose again.');
		}
		await choosePin(account, digits);
		onClose();
		showToast({ message: 'Your PIN is set' });
	}

	const choosing =
		chosen === null
			? { title: 'Choose a PIN', hint: '4 to 6 digits', onSubmit: setChosen }
			: { title: 'Repeat your PIN', length: chosen.length, onSubmit: repeat };
	const { title, ...step } = unproven
		? { title: 'Your current PIN', length: unproven.length, onSubmit: prove }
		: choosing;
	return (
		<Sheet title={title} onClose={onClose}>
			<Keypad {...step} />
		</Sheet>
	);
}
