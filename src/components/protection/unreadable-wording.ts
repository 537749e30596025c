import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import KeyRound from 'lucide-react-native/icons/key-round';

export const UNREADABLE = {
	sealed: { icon: KeyRound, title: 'Needs another passphrase' },
	damaged: { icon: FileExclamationPoint, title: 'Damaged entry' },
};
