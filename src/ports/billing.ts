import type { Plan } from '@clasp/contract';

import type { Cancel } from './cancel';
import type { AccountApi } from './server';

/** Sells Pro to one account. */
export interface Billing {
	getPlan(): Promise<Plan>;
	/** Opens the hosted checkout page. */
	startUpgrade(): Promise<void>;
	/** Opens the hosted page on which Pro is cancelled. */
	openManage(): Promise<void>;
	/** Says that the writer is back from either page, whatever they did there. */
	onReturn(listener: () => void): Cancel;
}

export type ConnectBilling = (userId: string, api: AccountApi) => Billing;
