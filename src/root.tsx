import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { KeyboardProvider } from '@/components/layout/keyboard';
import { StartUp } from '@/components/layout/start-up';
import type { Ports } from '@/ports';
import { PaletteProvider } from '@/providers/palette-provider';

const ROUTES = require.context('./app');
const UI_CONFIG = { devInfo: { stylingPrinciples: false } };

export function Root({ ports }: { readonly ports: Ports }): ReactNode {
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<HeroUINativeProviderRaw config={UI_CONFIG}>
					<PaletteProvider>
						<StartUp ports={ports}>
							<ExpoRoot context={ROUTES} />
						</StartUp>
					</PaletteProvider>
				</HeroUINativeProviderRaw>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
