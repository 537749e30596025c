import type { ReactNode } from 'react';

import { useIntakeNews } from '@/hooks/use-photo-intake';

/** A component of its own, so that following the route and the photos renders nothing else. */
export function PhotoNews(): ReactNode {
	useIntakeNews();
	return null;
}
