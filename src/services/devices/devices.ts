import type { Device } from '@clasp/contract';
import { orderBy } from 'es-toolkit';

import type { Context } from '../account/context';
import { refreshNews } from '../news/follow-news';
import { readNews } from '../news/stored-news';

/** As the server last listed them, with the most recently seen first. */
export async function listDevices({ database }: Context): Promise<Device[]> {
	const devices = (await database.read(readNews))?.news.devices ?? [];
	return orderBy(devices, ['lastSeenAt'], ['desc']);
}

/** Their tokens stop working at once. They keep their unsynced writing for the next sign-in. */
export async function signOutOtherDevices(context: Context): Promise<void> {
	await context.api.management.signOutOthers();
	await refreshNews(context);
}
