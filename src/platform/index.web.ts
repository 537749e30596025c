import './browser/zod-config';

import type { Ports } from '@/ports';

import { cryptography } from './browser/cryptography';
import { createDatabases } from './browser/databases';
import { deviceName } from './browser/device-name';
import { files } from './browser/files';
import { images } from './browser/images';
import { createLifecycle } from './browser/lifecycle';
import { network } from './browser/network';
import { createNotifications } from './browser/notifications';
import { enableOfflineStart } from './browser/offline-start';
import { openProviderPage } from './browser/provider-page';
import { random } from './browser/random';
import { secrets } from './browser/secrets';
import { createTabs } from './browser/tabs';
import { systemClock } from './common/clock';
import { createHttpServer } from './http';
import { createProviderPages } from './provider-pages';

export function createPorts(serverUrl: string): Ports {
	const tabs = createTabs();
	return {
		clock: systemClock,
		cryptography,
		databases: createDatabases(tabs),
		deviceName: deviceName(),
		files,
		images,
		lifecycle: createLifecycle(),
		network,
		notifications: createNotifications(tabs),
		providerPages: createProviderPages(serverUrl, openProviderPage),
		random,
		secrets,
		server: createHttpServer(serverUrl),
		tabs,
	};
}

/** The released web app talks to the server that served it, and starts without it next time. */
export function createReleasePorts(): Ports {
	enableOfflineStart();
	return createPorts(window.location.origin);
}
