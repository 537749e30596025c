import { parseArgs } from 'node:util';

import { runExpo } from '../scripts/expo';
import { choosePort, findLanAddress } from './addresses';
import { startBackend } from './backend';
import { startShop } from './billing/shop';
import { startLocalProvider } from './local-provider';

const { lan: isOnLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = isOnLan ? findLanAddress() : '127.0.0.1';
const port = await choosePort('PORT', 3000);
const appPort = await choosePort('APP_PORT', 8081);
const inboxPort = await choosePort('INBOX_PORT', 1080);

const webOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
const provider = await startLocalProvider(await choosePort('PROVIDER_PORT', 9400));
const providers = [provider.settings];
const backend = await startBackend({ host, port, inboxPort, webOrigins, providers });
backend.mail.onMail(({ to, subject, text }) => {
	console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  │ ')}\n`);
});
const shop = await startShop({
	host,
	port: await choosePort('SHOP_PORT', 4242),
	databaseUrl: backend.databaseUrl,
	webOrigins,
});

console.log(`
  App    http://localhost:${appPort}
  API    ${backend.url}
  Mail   http://127.0.0.1:${inboxPort}
  Phone  ${isOnLan ? `open http://${host}:${appPort} in a development build` : 'npm run dev -- --lan'}

  Sign in with any address: its code appears here. Ctrl-C stops everything.
`);

const stopping = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());

const metro = await runExpo(
	['start', 'dev', '--port', String(appPort), isOnLan ? '--lan' : '--localhost'],
	{
		env: {
			EXPO_PUBLIC_SERVER_URL: backend.url,
			EXPO_PUBLIC_SHOP_URL: shop.url,
			REACT_NATIVE_PACKAGER_HOSTNAME: host,
		},
		// Given the keyboard, Expo would clear the terminal and keep Ctrl-C to itself.
		stdio: ['ignore', 'inherit', 'inherit'],
		cancelSignal: stopping.signal,
		reject: false,
	},
);

await shop.close();
await backend.close();
await provider.close();
process.exitCode = stopping.signal.aborted ? 0 : (metro.exitCode ?? 1);
