import { createNanoEvents } from 'nanoevents';

import { createSingleTab } from '@/platform/common/single-tab';
import type { Ports } from '@/ports';
import type { AppPhase } from '@/ports/lifecycle';
import type { Random } from '@/ports/random';
import { type Server, UnreachableError } from '@/ports/server';
import type { Databases } from '@/ports/sql';

import { createManualClock } from './manual-clock';
import type { MemoryBiometrics } from './memory-biometrics';
import { createMemoryFiles } from './memory-files';
import { createMemoryNotifications } from './memory-notifications';
import { quickCryptography } from './node-cryptography';
import { createImages } from './node-images';

/** A call on a port, such as `sync.push`, `sql.query` or `secrets.set`. */
export interface Call {
	name: string;
	args: unknown[];
}

/** Stands between the app and its ports, to delay, fail or alter calls. */
export type Interceptor = (call: Call, proceed: () => Promise<unknown>) => Promise<unknown>;

export type Hardware = ReturnType<typeof createHardware>;

export const systemRandom: Random = {
	uuid: () => crypto.randomUUID(),
	bytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
};

export const passThrough: Interceptor = (_call, proceed) => proceed();

function isRollback({ name, args }: Call) {
	return name === 'sql.query' && /^rollback$/i.test(String(args[0]));
}

function intercepted<Port extends object>(prefix: string, port: Port, interceptor: Interceptor) {
	const methods = Object.entries(port).map(([method, run]) => [
		method,
		(...args: unknown[]) =>
			interceptor({ name: `${prefix}.${method}`, args }, async () => run(...args)),
	]);
	return Object.fromEntries(methods) as Port;
}

/** A phone or a browser profile: what lasts between runs of the app, and what its tabs share. */
export function createHardware(server: Server, databases: Databases, random = systemRandom) {
	const secrets = new Map<string, string>();
	const events = createNanoEvents();
	const locks = createSingleTab();
	let isOnline = true;

	/** Ports for one run of the app. Once it is killed, nothing that it does reaches anything. */
	function launch() {
		const own = createNanoEvents();
		let isKilled = false;
		const whileAlive =
			<Args extends unknown[]>(listener: (...args: Args) => void) =>
			(...args: Args) =>
				isKilled || listener(...args);

		const local: Interceptor = (call, proceed) =>
			hardware.intercept(call, () => {
				// A dead process's open transaction is rolled back for it.
				const isAllowed = !isKilled || isRollback(call) || call.name === 'sql.close';
				return isAllowed ? proceed() : Promise.reject(new Error('The app was killed'));
			});
		const remote: Interceptor = (call, proceed) =>
			isOnline ? local(call, proceed) : Promise.reject(new UnreachableError());

		const ports: Ports = {
			random,
			biometrics: hardware.biometrics?.port,
			deviceName: hardware.name,
			providerPages: { prepare: (provider) => hardware.providerPages.prepare(provider) },
			cryptography: hardware.cryptography,
			clock: {
				...hardware.clock,
				after: (milliseconds, callback) =>
					hardware.clock.after(milliseconds, whileAlive(callback)),
			},
			databases: intercepted<Databases>(
				'databases',
				{
					...databases,
					open: async (...args) =>
						intercepted('sql', await databases.open(...args), local),
				},
				local,
			),
			files: intercepted('files', hardware.files, local),
			images: hardware.images,
			secrets: intercepted<Ports['secrets']>(
				'secrets',
				{
					get: async (name) => secrets.get(name) ?? null,
					set: async (name, value) => void secrets.set(name, value),
					remove: async (name) => void secrets.delete(name),
				},
				local,
			),
			server: {
				auth: intercepted('auth', server.auth, remote),
				connect: (credentials) =>
					Object.fromEntries(
						Object.entries(server.connect(credentials)).map(([name, api]) => [
							name,
							intercepted(name, api, remote),
						]),
					) as unknown as ReturnType<Server['connect']>,
			},
			network: { onChange: (listener) => events.on('network', whileAlive(listener)) },
			notifications: hardware.notifications.port,
			lifecycle: {
				onChange: (listener) => own.on('phase', whileAlive(listener)),
				holdExit: () => () => undefined,
			},
			tabs: {
				exclusively: locks.exclusively,
				announce: (topic) => queueMicrotask(() => events.emit(topic, own)),
				onAnnounce: (topic, listener) =>
					events.on(
						topic,
						whileAlive((sender) => sender === own || listener()),
					),
			},
		};
		return {
			ports,
			setPhase: (phase: AppPhase) => own.emit('phase', phase),
			kill: () => void (isKilled = true),
		};
	}

	const clock = createManualClock();
	const hardware = {
		name: 'iPhone',
		providerPages: {
			prepare: () => Promise.reject(new Error('No browser')),
		} as Ports['providerPages'],
		biometrics: undefined as MemoryBiometrics | undefined,
		clock,
		files: createMemoryFiles(),
		images: createImages(),
		notifications: createMemoryNotifications(clock),
		secrets,
		cryptography: quickCryptography,
		intercept: passThrough,
		launch,
		setOnline(value: boolean) {
			isOnline = value;
			events.emit('network', value);
		},
	};
	return hardware;
}
