import { useCallback } from 'react';
import { useStore } from 'zustand';

import { type Toast, ToastContext } from '@/providers/toast-provider';

import { useProvided } from './use-provided';

/** Shows a toast in place of the last one. `null` takes it away. */
export function useShowToast(): (toast: Toast | null) => void {
	const store = useProvided(ToastContext);
	return useCallback((toast) => store.setState({ toast }), [store]);
}

export function useCurrentToast(): Toast | null {
	return useStore(useProvided(ToastContext), (state) => state.toast);
}
