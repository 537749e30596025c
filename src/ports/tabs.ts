import type { Cancel } from './cancel';

/** The running copies of the app that share this device's storage. A phone has just one. */
export interface Tabs {
	/** Runs `work` once no tab, this one included, is running work of that name. First come, first served. */
	exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
	/** Tells the other tabs that something under `topic` changed. */
	announce(topic: string): void;
	onAnnounce(topic: string, listener: () => void): Cancel;
}
