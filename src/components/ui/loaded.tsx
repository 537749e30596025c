import BookAlert from 'lucide-react-native/icons/book-alert';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { ReactNode } from 'react';

import type { Loadable } from '@/hooks/use-opened';
import { describeError, NotFoundError } from '@/services/errors';

import { Loading } from './loading';
import { Signpost } from './signpost';

interface Props<Value> {
	readonly from: Loadable<Value>;
	readonly children: (value: Value) => ReactNode;
}

/** The state of a read that has no result: under way, or failed. */
export function Unloaded({ from: { error, refetch } }: Pick<Props<unknown>, 'from'>): ReactNode {
	if (error instanceof NotFoundError)
		return <Signpost icon={BookDashed} title="Nothing here" detail={error.message} />;
	if (error) {
		return (
			<Signpost
				icon={BookAlert}
				title="This didn’t open"
				detail={describeError(error)}
				action={{ label: 'Try again', onPress: refetch }}
			/>
		);
	}
	return <Loading />;
}

export function Loaded<Value>({ from, children }: Props<Value>): ReactNode {
	return from.error || from.data === undefined ? <Unloaded from={from} /> : children(from.data);
}
