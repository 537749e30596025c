import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';

export const DESTINATIONS = [
	{ name: 'journals', href: '/journals', label: 'Journals', icon: LibraryBig },
	{ name: 'settings', href: '/settings', label: 'Settings', icon: Settings },
] as const;

export type Destination = (typeof DESTINATIONS)[number];
