import type { Cancel } from './cancel';

/** Word from outside that an account has changed. It carries nothing else. */
export interface Push {
	subscribe(userId: string, listener: () => void): Cancel;
}
