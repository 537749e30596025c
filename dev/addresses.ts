import { networkInterfaces } from 'node:os';

import getPort from 'get-port';
import { z } from 'zod';

import { exitWith } from './exit';

const portSchema = z.coerce.number().int().min(1).max(65535);

/** The port that `setting` names. Unset, it is the usual one, or any free one if that is taken. */
export async function choosePort(setting: string, usual: number): Promise<number> {
	const value: unknown = process.env[setting];
	if (!value) return getPort({ port: usual });

	const port = portSchema.safeParse(value).data ?? exitWith(`${setting} must be a port number`);
	if ((await getPort({ port })) !== port) exitWith(`Port ${port} is in use: change ${setting}`);
	return port;
}

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string {
	const found = Object.values(networkInterfaces())
		.flat()
		.find((entry) => entry?.family === 'IPv4' && !entry.internal);
	return (
		process.env.LAN_ADDRESS ||
		found?.address ||
		exitWith('No network found: join one, or set LAN_ADDRESS')
	);
}
