import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';

export const DESTINATIONS = [
	{ name: 'journals', href: '/journals', label: 'Journals', icon: LibraryBig },
	{ name: 'search', href: '/search', label: 'Search', icon: Search },
	{ name: 'settings', href: '/settings', label: 'Settings', icon: Settings },
] as const;

export type Destination = (typeof DESTINATIONS)[number];
