import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createReleasePorts } from '@/platform';
import { Root } from '@/root';

const ports = createReleasePorts();

registerRootComponent(() => <Root ports={ports} />);
