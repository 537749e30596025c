import type { ConnectBilling } from './billing';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Files } from './files';
import type { Images } from './images';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { ProviderPages } from './provider-pages';
import type { Push } from './push';
import type { Random } from './random';
import type { Secrets } from './secrets';
import type { Server } from './server';
import type { Databases } from './sql';
import type { Tabs } from './tabs';

/** All that the app needs from where it runs. An entry point hands one set in. */
export interface Ports {
	/** Phones only. */
	readonly biometrics?: Biometrics;
	readonly clock: Clock;
	readonly cryptography: Cryptography;
	readonly databases: Databases;
	/** What the account's other devices call this one, such as "Chrome on Linux". */
	readonly deviceName: string;
	readonly files: Files;
	readonly images: Images;
	readonly lifecycle: Lifecycle;
	readonly network: Network;
	readonly notifications: Notifications;
	readonly providerPages: ProviderPages;
	readonly random: Random;
	readonly secrets: Secrets;
	readonly server: Server;
	readonly tabs: Tabs;
	/** A release has neither of these. */
	readonly billing?: ConnectBilling;
	readonly push?: Push;
}
