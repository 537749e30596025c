import Image from 'lucide-react-native/icons/image';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { Platform } from 'react-native';

/** Phones decode HEIC themselves. */
const HEIC_DECODER = {
	icon: Image,
	label: 'libheif and libde265',
	value: 'Read HEIC photos. GNU Lesser General Public License 3.0',
	url: 'https://github.com/catdad-experiments/libheif-js',
};

const TYPEFACES = ['DM Serif Display', 'Google Sans Flex', 'Libre Baskerville'].map((label) => ({
	icon: Type,
	label,
	value: 'SIL Open Font License 1.1',
	url: `https://fonts.google.com/specimen/${label.replaceAll(' ', '+')}`,
}));

export const CREDITS = [
	...(Platform.OS === 'web' ? [HEIC_DECODER] : []),
	...TYPEFACES,
	{
		icon: Shapes,
		label: 'Lucide icons',
		value: 'ISC License',
		url: 'https://github.com/lucide-icons/lucide',
	},
];
