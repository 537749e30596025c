import { useRouter } from 'expo-router';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { ReactNode } from 'react';

import { Signpost } from '@/components/ui/signpost';

import { Page } from './page';

export function MissingPage(): ReactNode {
	const router = useRouter();
	return (
		<Page>
			<Signpost
				icon={BookDashed}
				title="There’s no such page"
				detail="The link may be mistyped or out of date."
				action={{ label: 'Go to your journals', onPress: () => router.replace('/') }}
			/>
		</Page>
	);
}
