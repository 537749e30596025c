import type { Cancel } from './cancel';

/** `inactive` is in sight but interrupted: iOS's app switcher, or a page about to be closed. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
	onChange(listener: (phase: AppPhase) => void): Cancel;
	/** Each key press, touch or pointer move, where the screen doesn't turn itself off. */
	readonly onInput?: (listener: (isPress?: boolean) => void) => Cancel;
	/** While held, a platform that can do so asks the writer before it closes the app. */
	holdExit(): Cancel;
}
