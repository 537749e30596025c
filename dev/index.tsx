import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { createPorts } from '@/platform';
import { Root } from '@/root';

// Unlike a release, this entry accepts plain HTTP, and a server on another origin.
const serverUrl = z
	.url('Start the app with `npm run dev`')
	.parse(process.env.EXPO_PUBLIC_SERVER_URL);
const ports = createPorts(serverUrl);

registerRootComponent(() => <Root ports={ports} />);
