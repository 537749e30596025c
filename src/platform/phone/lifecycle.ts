import { noop } from 'es-toolkit';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/ports/lifecycle';

export const lifecycle: Lifecycle = {
	onChange(listener) {
		const subscription = AppState.addEventListener('change', (state) => {
			if (state === 'active' || state === 'inactive' || state === 'background')
				listener(state);
		});
		return () => subscription.remove();
	},
	// A phone closes apps without asking.
	holdExit: () => noop,
};
