import type { Exchange } from '../network';
import type { Tab } from '../tab';
import { choose, type Operation, type Operations } from './operation';

type Fault = (link: Tab['machine']['link'], exchange: Exchange) => unknown;

/** Acts on a request or reply that is on its way, starting a sync if there is none. */
function onAny(fault: Fault): Operation['run'] {
	return async ({ machine, world }, choice) => {
		const exchange =
			choose(machine.link.open, choice) ?? (await world.sync(machine, () => true));
		if (exchange) await fault(machine.link, exchange);
	};
}

/** Takes a sync as far as its push, where faults do the most harm, and acts on that. */
function onPush(fault: Fault): Operation['run'] {
	return async ({ world }, choice) => {
		const senders = world.machines.filter((machine) => machine.unsynced('pending').length > 0);
		const machine = choose(senders, choice);
		if (!machine) return;
		const isPush = ({ name, outcome }: Exchange) => name === 'push' && !outcome;
		const push = (await world.carry(machine, isPush)) ?? (await world.sync(machine, isPush));
		if (push) await fault(machine.link, push);
		await world.rest(machine);
	};
}

async function landStray({ world }: Tab, choice: number) {
	const strays = world.machines.flatMap((machine) =>
		machine.link.strays.map((stray) => ({ machine, stray })),
	);
	const chosen = choose(strays, choice);
	if (!chosen) return;
	await chosen.machine.link.land(chosen.stray);
	await world.rest(chosen.machine);
}

export const NETWORK_OPERATIONS: Operations = {
	sync: { weight: 16, run: ({ machine, world }) => world.sync(machine) },
	advance: { weight: 16, run: onAny((link, exchange) => link.advance(exchange)) },
	drop: { weight: 2, run: onAny((link, exchange) => link.drop(exchange)) },
	delayPush: { weight: 4, run: onPush(() => undefined) },
	delayPushReply: { weight: 3, run: onPush((link, push) => link.advance(push)) },
	losePushReply: {
		weight: 6,
		run: onPush((link, push) => link.advance(push).then(() => link.drop(push))),
	},
	timeOutPush: { weight: 3, run: onPush((link, push) => link.timeOut(push)) },
	repeatPush: { weight: 2, run: onPush((link, push) => link.repeat(push)) },
	landStray: { weight: 4, run: landStray },
};
