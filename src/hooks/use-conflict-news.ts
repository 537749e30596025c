import { useEffect, useState } from 'react';

import type { Conflict } from '@/services/conflicts/conflicts';

const TIME_TO_NOTICE_MS = 2000;
/** The Resolver can open by itself, under a finger that was on its way to something else. */
const TIME_TO_STOP_MS = 700;

interface ConflictNews {
	/** A version is no longer the one that the writer was first shown. */
	readonly hasChanged: boolean;
	/** It came or changed so lately that a tap now was meant for what stood there before. */
	readonly isUnread: boolean;
}

export function useConflictNews({ mine, other }: Conflict): ConflictNews {
	const current = `${mine.changeId} ${other.changeId}`;
	const [first] = useState(current);
	const [read, setRead] = useState<string>();
	const hasChanged = current !== first;
	useEffect(() => {
		const timer = setTimeout(
			() => setRead(current),
			hasChanged ? TIME_TO_NOTICE_MS : TIME_TO_STOP_MS,
		);
		return (): void => clearTimeout(timer);
	}, [current, hasChanged]);
	return { hasChanged, isUnread: current !== read };
}
