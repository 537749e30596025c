import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useClientState } from '@/hooks/use-client';

export default function IndexRoute(): ReactNode {
	return <Redirect href={useClientState().status === 'signed-in' ? '/journals' : '/sign-in'} />;
}
