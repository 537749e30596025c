import type { ReactNode } from 'react';
import { Image } from 'react-native';

import mark from '../../../assets/splash-icon.png';

export function Mark({ size }: { readonly size: number }): ReactNode {
	return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
