import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { createPorts } from '@/platform';
import { Root } from '@/root';

import { createLocalBilling } from './billing/local-billing';
import { createLocalPush } from './billing/local-push';

// Unlike a release, this entry accepts plain HTTP, and a server on another origin.
const address = z.url('Start the app with `npm run dev`');
const serverUrl = address.parse(process.env.EXPO_PUBLIC_SERVER_URL);
const shopUrl = address.parse(process.env.EXPO_PUBLIC_SHOP_URL);
const ports = {
	...createPorts(serverUrl),
	billing: createLocalBilling(shopUrl),
	push: createLocalPush(shopUrl),
};

registerRootComponent(() => <Root ports={ports} />);
