import { useState } from 'react';

import { describeError } from '@/services/errors';
import { PIN_DIGITS } from '@/services/pin/stored-pin';
import { digitsIn } from '@/services/text';

import { feelRefusal } from './haptics';

interface DigitState {
	readonly digits: string;
	readonly isBusy: boolean;
	readonly error?: string;
}

interface DigitEntry extends DigitState {
	readonly canSubmit: boolean;
	readonly type: (text: string) => void;
	readonly submit: () => void;
}

const EMPTY: DigitState = { digits: '', isBusy: false };

/** Collects a PIN. One of a known `length` is submitted at its last digit. */
export function useDigitEntry(onSubmit: (digits: string) => unknown, length?: number): DigitEntry {
	const [state, setState] = useState(EMPTY);
	const canSubmit = !state.isBusy && state.digits.length >= (length ?? PIN_DIGITS.fewest);

	async function send(digits: string): Promise<void> {
		setState({ digits, isBusy: true });
		try {
			await onSubmit(digits);
			setState(EMPTY);
		} catch (error) {
			feelRefusal();
			setState({ ...EMPTY, error: describeError(error) });
		}
	}

	function type(text: string): void {
		if (state.isBusy) return;
		const digits = digitsIn(text, length ?? PIN_DIGITS.most);
		if (digits.length === length) void send(digits);
		else setState({ digits, isBusy: false });
	}

	function submit(): void {
		if (canSubmit) void send(state.digits);
	}

	return { ...state, canSubmit, type, submit };
}
