import { type Exchange, pushReplyOf } from './network';
import { unlockAll } from './operations/encryption';
import type { Tab } from './tab';

function isAcceptedWhole(exchange: Exchange) {
	const reply = pushReplyOf(exchange);
	return reply?.conflicts.length === 0 && reply.rejected.length === 0;
}

/** Gets a device's writing to the server. The device need never hear that it got there. */
async function upload(tab: Tab, losesReply: boolean) {
	const { machine, world } = tab;
	const { link } = machine;
	while (link.open.length > 0) {
		link.timeOut(link.open[0]);
		await world.rest(machine);
	}
	const push = await world.sync(machine, (exchange) => losesReply && isAcceptedWhole(exchange));
	if (push) link.drop(push);
	await world.rest(machine);
	if (!machine.hasWritingBesides(push ? pushReplyOf(push).accepted : [])) return;
	if ((await unlockAll(machine.tabs[0])) || push) await upload(tab, false);
}

/** The least that "one writer at a time" asks: the next one has received all that the last wrote. */
export async function handOver(from: Tab, to: Tab, losesReply: boolean) {
	from.undo = null;
	const isRunning = from.machine.tabs.includes(from);
	if (isRunning)
		await from.machine.undisturbed(() => from.save().then(() => to.world.rest(from.machine)));
	if (from.machine === to.machine) return;
	await from.machine.undisturbed(() => upload(from, losesReply));
	await to.machine.undisturbed(() => to.world.sync(to.machine));
	to.tell('takes over the writing');
}
