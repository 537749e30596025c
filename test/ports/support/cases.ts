import { biometrics } from '../biometrics';
import { clock } from '../clock';
import { cryptography } from '../cryptography';
import { databases } from '../databases';
import { deviceName } from '../device-name';
import { files } from '../files';
import { images } from '../images';
import { lifecycle } from '../lifecycle';
import { network } from '../network';
import { notifications } from '../notifications';
import { providerPages } from '../provider-pages';
import { random } from '../random';
import { secrets } from '../secrets';
import { server } from '../server';
import { tabs } from '../tabs';
import type { Suite } from './world';

const SUITES = {
	biometrics,
	clock,
	cryptography,
	databases,
	deviceName,
	files,
	images,
	lifecycle,
	network,
	notifications,
	providerPages,
	random,
	secrets,
	server,
	tabs,
};

export const CASES: Suite = Object.fromEntries(
	Object.entries(SUITES).flatMap(([port, suite]) =>
		Object.entries(suite).map(([title, check]) => [`${port}: ${title}`, check]),
	),
);

/** A platform names, by how their titles start, the cases for what it lacks. */
export const titlesExcept = (...starts: string[]) =>
	Object.keys(CASES).filter((title) => !starts.some((start) => title.startsWith(start)));
