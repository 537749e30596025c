import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/components/layout/stack-options';

/** Every screen that shows what is in a journal lies beneath this layout. */
export default function JournalLayout(): ReactNode {
	return <Stack screenOptions={STACK_OPTIONS} />;
}
