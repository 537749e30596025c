import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { useFonts } from 'expo-font';

/** True once they have loaded or failed: the system's type is no reason to keep a writer out. */
export function useTypefaces(): boolean {
	const [isLoaded, error] = useFonts({
		DMSerifDisplay_400Regular,
		GoogleSansFlex_400Regular,
		GoogleSansFlex_500Medium,
		LibreBaskerville_400Regular,
	});
	return isLoaded || error !== null;
}
