import type { Device } from '@clasp/contract';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { StaleNotice } from '@/components/sync/stale-notice';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account-query';
import { useFreshNews } from '@/hooks/use-fresh-news';
import { listDevices } from '@/services/devices/devices';

import { DeviceGroup } from './device-group';
import { SignOutOthersDialog } from './sign-out-others-dialog';

function DeviceList({ devices }: { readonly devices: readonly Device[] }): ReactNode {
	const [isAsking, setIsAsking] = useState(false);
	const [signedIn, signedOut] = partition(devices, ({ isSignedIn }) => isSignedIn);
	const [current, others] = partition(signedIn, ({ isCurrent }) => isCurrent);
	return (
		<>
			<DeviceGroup title="This device" devices={current} />
			<DeviceGroup title="Other devices" devices={others} />
			{signedIn.length === 1 && (
				<Text variant="detail" tone="muted" className="px-1">
					No other device is signed in.
				</Text>
			)}
			{others.length > 0 && (
				<>
					<Text variant="detail" tone="muted" className="px-1">
						If one of these isn’t yours, someone may be able to read your email. Change
						its password, then sign them out.
					</Text>
					<Button label="Sign out other devices" onPress={() => setIsAsking(true)} />
				</>
			)}
			<DeviceGroup title="Recently signed out" devices={signedOut} />
			{isAsking && <SignOutOthersDialog onClose={() => setIsAsking(false)} />}
		</>
	);
}

export function DevicesPage(): ReactNode {
	const devices = useAccountQuery(['devices'], listDevices, { outlastsLocks: true });
	const { isError, refetch } = useFreshNews();
	return (
		<Page parent="/settings">
			<PageScroll>
				<PageTitle>Signed-in devices</PageTitle>
				{isError && <StaleNotice onRetry={refetch} />}
				<Loaded from={devices}>{(list) => <DeviceList devices={list} />}</Loaded>
			</PageScroll>
		</Page>
	);
}
