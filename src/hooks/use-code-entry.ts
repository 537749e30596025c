import { LIMITS } from '@clasp/contract';
import { useState } from 'react';

import { describeError } from '@/services/errors';

import { feelRefusal } from './haptics';

export interface CodeCalls {
	readonly onSubmit: (code: string) => Promise<void>;
	readonly onResend: () => Promise<void>;
}

interface CodeState {
	readonly phase: 'typing' | 'checking' | 'resending' | 'resent';
	readonly digits: string;
	readonly error?: string;
}

interface CodeEntry extends CodeState {
	/** Submits at the last digit. */
	readonly type: (digits: string) => void;
	readonly resend: () => void;
}

export function useCodeEntry({ onSubmit, onResend }: CodeCalls): CodeEntry {
	const [state, setState] = useState<CodeState>({ phase: 'typing', digits: '' });

	function fail(error: unknown): void {
		feelRefusal();
		setState({ phase: 'typing', digits: '', error: describeError(error) });
	}

	function type(digits: string): void {
		if (state.phase === 'checking') return;
		const isWhole = digits.length === LIMITS.codeDigits;
		setState({ phase: isWhole ? 'checking' : 'typing', digits });
		if (isWhole) onSubmit(digits).catch(fail);
	}

	function resend(): void {
		setState({ phase: 'resending', digits: '' });
		onResend().then(() => setState({ phase: 'resent', digits: '' }), fail);
	}

	return { ...state, type, resend };
}
