import type { Context } from '../account/context';
import { announceNewDevices } from '../devices/new-devices';
import { cancelResets, type Unlock, forgetUnlocks } from '../resets/unlocks';
import { readNews, writeNews } from './stored-news';

/** Fetches the account's devices and pending resets. One at a time, so that the newest is stored last. */
export function refreshNews({ api, changes, database, ports, user }: Context): Promise<void> {
	return ports.tabs.exclusively(`news.${user.id}`, async () => {
		const news = await api.management.news();
		const serverLead = Date.parse(news.now) - ports.clock.now();
		await database.write(async (queries) => {
			await announceNewDevices(
				queries,
				news.devices,
				(await readNews(queries))?.news.devices,
			);
			await writeNews(queries, { news, serverLead });
		});
		changes.emit('sync');
	});
}

/**
 * A sync's last step, which makes no request unless the pull's `marker` is new or a reset is to be
 * cancelled. `entered` must have been read before that pull, so that no reset before it is missed.
 */
export async function followNews(
	context: Context,
	marker: string | undefined,
	entered: readonly Unlock[],
): Promise<void> {
	const stored = await context.database.read(readNews);
	if (marker !== undefined && marker !== stored?.news.marker) await refreshNews(context);
	if (entered.length === 0) return;
	if (await cancelResets(context, entered)) await refreshNews(context);
	await context.database.write((queries) => forgetUnlocks(queries, entered));
}
