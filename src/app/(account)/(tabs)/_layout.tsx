import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';

import { DESTINATIONS } from '@/components/layout/destinations';
import { TabBar } from '@/components/layout/tab-bar';

export default function TabsLayout(): ReactNode {
	return (
		<Tabs>
			<TabSlot style={{ flexBasis: 0, flexShrink: 1 }} />
			<TabBar />
			{/* The list only declares the routes: the bar and the side rail draw them. */}
			<TabList style={{ display: 'none' }}>
				{DESTINATIONS.map(({ name, href }) => (
					<TabTrigger key={name} name={name} href={href} />
				))}
			</TabList>
		</Tabs>
	);
}
