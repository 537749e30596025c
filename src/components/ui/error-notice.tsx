import type { ReactNode } from 'react';

import { describeError } from '@/services/errors';

import { Notice } from './notice';

export function ErrorNotice({ error }: { readonly error: unknown }): ReactNode {
	return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}
