import type { Device } from '@clasp/contract';
import { format } from 'date-fns/format';
import { differenceBy, takeWhile } from 'es-toolkit';

import type { Queries } from '@/db/database';

import { addNotice } from '../sync/notices';

/** With nothing `known` yet, the devices that were there before this one aren't news. */
export async function announceNewDevices(
	queries: Queries,
	devices: readonly Device[],
	known: readonly Device[] = takeWhile(devices, ({ isCurrent }) => !isCurrent),
): Promise<void> {
	for (const device of differenceBy(devices, known, ({ id }) => id)) {
		if (device.isCurrent) continue;
		const when = format(device.signedInAt, "d MMMM 'at' HH:mm");
		await addNotice(
			queries,
			`New sign-in: “${device.name}”, ${when}. If that wasn’t you, check Signed-in devices in Settings.`,
		);
	}
}
