import type { Device } from '@clasp/contract';
import AppWindow from 'lucide-react-native/icons/app-window';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatInstant } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';

/** As in "Chrome on Linux". The app goes by its phone's model. */
const BROWSER_NAME = / on |browser/;

interface Props {
	readonly title: string;
	readonly devices: readonly Device[];
}

export function DeviceGroup({ title, devices }: Props): ReactNode {
	const { clock } = useAccount().ports;
	const when = (time: string): string => formatInstant(Date.parse(time), clock.now());
	if (devices.length === 0) return null;
	return (
		<RowGroup title={title}>
			{devices.map(({ id, name, lastSeenAt, signedInAt, isCurrent }) => (
				<Row
					key={id}
					icon={BROWSER_NAME.test(name) ? AppWindow : Smartphone}
					label={name}
					value={`${isCurrent ? 'In use now' : `Last seen ${when(lastSeenAt)}`}\nSigned in ${when(signedInAt)}`}
				/>
			))}
		</RowGroup>
	);
}
