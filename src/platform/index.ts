import type { Ports } from '@/ports';

import { systemClock } from './common/clock';
import { createSingleTab } from './common/single-tab';
import { createHttpServer } from './http';
import { biometrics } from './phone/biometrics';
import { cryptography } from './phone/cryptography';
import { databases } from './phone/databases';
import { deviceName } from './phone/device-name';
import { files } from './phone/files';
import { images } from './phone/images';
import { lifecycle } from './phone/lifecycle';
import { network } from './phone/network';
import { createNotifications } from './phone/notifications';
import { openProviderPage } from './phone/provider-page';
import { random } from './phone/random';
import { secrets } from './phone/secrets';
import { parseServerUrl } from './phone/server-url';
import { createProviderPages } from './provider-pages';

export function createPorts(serverUrl: string): Ports {
	return {
		biometrics,
		clock: systemClock,
		cryptography,
		databases,
		deviceName: deviceName(),
		files,
		images,
		lifecycle,
		network,
		notifications: createNotifications(),
		providerPages: createProviderPages(serverUrl, openProviderPage),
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
