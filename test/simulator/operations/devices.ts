import { millisecondsInHour } from 'date-fns/constants';

import type { Tab } from '../tab';
import type { Operations } from './operation';

/** The shortest is as long as typing may stay unsaved. */
const WAITS_IN_SECONDS = [2, 5, 60];
const JUMPS_IN_HOURS = [1, -1, 24 * 45, -24 * 45, 24 * 3650, -24 * 3650];
const MOST_CALLS_BEFORE_KILL = 40;

async function wait(tab: Tab, choice: number) {
	const { machine, world } = tab;
	const seconds = WAITS_IN_SECONDS[choice % WAITS_IN_SECONDS.length];
	const editors = machine.tabs.map(({ editor }) => editor);
	tab.tell('waits', `${seconds} s`);
	machine.hardware.clock.advance(seconds * 1000);
	await world.rest(machine);
	for (const editor of editors) editor?.trustSave();
}

function jumpClock(tab: Tab, choice: number) {
	const hours = JUMPS_IN_HOURS[choice % JUMPS_IN_HOURS.length];
	tab.tell('has its clock moved', `by ${hours} h`);
	tab.machine.hardware.clock.jump(hours * millisecondsInHour);
}

async function openTab(tab: Tab) {
	const { machine } = tab;
	if (machine.tabs.length > 1) return;
	tab.tell('opens a second tab');
	await machine.undisturbed(() => machine.openTab());
}

function killSoon({ machine }: Tab, choice: number) {
	machine.callsLeft = choice % MOST_CALLS_BEFORE_KILL;
}

function killInSync(tab: Tab, choice: number) {
	killSoon(tab, choice);
	return tab.world.sync(tab.machine);
}

export const DEVICE_OPERATIONS: Operations = {
	wait: { weight: 4, run: wait },
	jumpClock: { weight: 3, run: jumpClock },
	openTab: { weight: 3, run: openTab },
	killSoon: { weight: 2, run: killSoon },
	killInSync: { weight: 3, run: killInSync },
};
