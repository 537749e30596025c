import { useEffect, useState } from 'react';

import type { Conflict } from '@/services/conflicts/conflicts';

const TIME_TO_NOTICE_MS = 2000;

interface ConflictNews {
	/** A version is no longer the one that the writer was first shown. */
	readonly hasChanged: boolean;
	/** It changed so lately that a tap now was meant for what stood there before. */
	readonly isUnread: boolean;
}

export function useConflictNews({ mine, other }: Conflict): ConflictNews {
	const current = `${mine.changeId} ${other.changeId}`;
	const [first] = useState(current);
	const [read, setRead] = useState(current);
	useEffect(() => {
		const timer = setTimeout(() => setRead(current), TIME_TO_NOTICE_MS);
		return (): void => clearTimeout(timer);
	}, [current]);
	return { hasChanged: current !== first, isUnread: current !== read };
}
