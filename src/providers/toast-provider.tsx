import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Toast {
	readonly message: string;
	readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface ToastState {
	readonly toast: Toast | null;
}

export const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
	const [store] = useState(() => createStore<ToastState>(() => ({ toast: null })));
	return <ToastContext value={store}>{children}</ToastContext>;
}
