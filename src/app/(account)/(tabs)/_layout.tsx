import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';

import { DESTINATIONS } from '@/components/layout/destinations';
import { TabBar } from '@/components/layout/tab-bar';
import { BehindPin } from '@/components/locks/behind-locks';

export default function TabsLayout(): ReactNode {
	return (
		<Tabs>
			<BehindPin>
				<TabSlot style={{ flexBasis: 0, flexShrink: 1 }} />
				<TabBar />
			</BehindPin>
			{/* The list only declares the routes: the bar and the side rail draw them. */}
			<TabList style={{ display: 'none' }}>
				{DESTINATIONS.map(({ name, href }) => (
					<TabTrigger key={name} name={name} href={href} />
				))}
			</TabList>
		</Tabs>
	);
}
