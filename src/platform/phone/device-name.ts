import { Platform } from 'react-native';

/** The model, not the name that its owner gave it, which the server has no need to know. */
export function deviceName(): string {
	if (Platform.OS === 'android') return Platform.constants.Model;
	return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
