import { type Href, useRouter } from 'expo-router';

/** After a deep link or a reload there is no screen behind this one, so Back leads to its parent. */
export function useGoBack(parent: Href): () => void {
	const router = useRouter();
	return () => {
		if (router.canGoBack()) router.back();
		else router.replace(parent);
	};
}
