import type { Ports } from '@/ports';

import { systemClock } from './common/clock';
import { createSingleTab } from './common/single-tab';
import { createHttpServer } from './http';
import { biometrics } from './phone/biometrics';
import { cryptography } from './phone/cryptography';
import { databases } from './phone/databases';
import { files } from './phone/files';
import { lifecycle } from './phone/lifecycle';
import { network } from './phone/network';
import { random } from './phone/random';
import { secrets } from './phone/secrets';
import { parseServerUrl } from './phone/server-url';

export function createPorts(serverUrl: string): Ports {
	return {
		biometrics,
		clock: systemClock,
		cryptography,
		databases,
		files,
		lifecycle,
		network,
		random,
		secrets,
		server: createHttpServer(serverUrl),
		tabs: createSingleTab(),
	};
}

/** The released phone app talks to the server that was named when it was built. */
export function createReleasePorts(): Ports {
	return createPorts(parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));
}
