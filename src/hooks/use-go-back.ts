import { type Href, useNavigation, useRouter } from 'expo-router';

/** After a deep link or a reload there is no screen behind this one, so Back leads to its parent. */
export function useGoBack(parent: Href, leavesStack = false): () => void {
	const router = useRouter();
	const navigation = useNavigation();
	return () => {
		const outer = navigation.getParent();
		if (leavesStack && outer?.canGoBack()) outer.goBack();
		else if (!leavesStack && router.canGoBack()) router.back();
		else router.replace(parent);
	};
}
