import type { Cancel } from './cancel';

export interface Network {
	/** Only a hint for when to try again: a request's own result says whether the server answers. */
	onChange(listener: (isOnline: boolean) => void): Cancel;
}
