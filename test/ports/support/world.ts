import type { Ports } from '../../../src/ports';
import type { CameraProblem } from '../../../src/ports/images';
import type { Peer } from './peer';
import type { Sample, samples } from './samples';

/** Every case begins on a Monday at 20:58, in a zone that is 3½ hours behind UTC in winter. */
export const START = Date.parse('2027-03-01T20:58:00-03:30');
export const TIME_ZONE = 'America/St_Johns';
export const WINTER_OFFSET = -210;

/** What lies outside the app: the writer, the system and the server. Each platform drives its own. */
export interface World {
	readonly deviceName: RegExp;
	readonly peer: Peer['controls'];
	readonly samples: typeof samples;
	pass(milliseconds: number): Promise<void>;
	setOnline(isOnline: boolean): Promise<void>;
	moveTo(phase: 'active' | 'background'): Promise<void>;
	openTab(): Promise<Ports>;
	/** What the writer will say when asked to allow notifications. */
	answerPrompt(answer: 'granted' | 'denied'): Promise<void>;
	/** The text of each notification that is showing. */
	tray(): Promise<string[]>;
	tapNotification(): Promise<void>;
	/** What the writer will pick from the library, or photograph. With none, they cancel. */
	choose(chosen: Sample[]): Promise<void>;
	blockCamera(problem: CameraProblem): Promise<void>;
	/** What an image view would draw. */
	load(uri: string): Promise<Uint8Array>;
	showFace(whose: 'writer' | 'stranger'): Promise<void>;
	enrolFace(): Promise<void>;
}

/** What a port promises. A case runs beside its adapter, even in a page, so it uses nothing of Node. */
export type Suite = Record<string, (ports: Ports, world: World) => Promise<void> | void>;
