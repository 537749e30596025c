import { LIMITS } from '@clasp/contract';

import type { Tab } from '../tab';
import { choose, type Operations } from './operation';

export async function backUp({ world: { backend, chronicle, restores } }: Tab) {
	const backup = await backend.backup();
	const label = `(backup ${restores.length + 1})`;
	chronicle.tell('server', 'is backed up', label);
	restores.push(() => {
		chronicle.tell('server', 'is restored', label);
		return backend.restore(backup as never);
	});
}

function purge({ world }: Tab) {
	world.chronicle.tell('server', 'purges tombstones, a month on');
	world.hasPurged = true;
	return world.backend.advanceDays(LIMITS.tombstoneDays + 1);
}

export const SERVER_OPERATIONS: Operations = {
	purge: { weight: 3, canCauseConflict: true, run: purge },
	backUp: { weight: 2, canCauseConflict: true, run: backUp },
	restore: {
		weight: 2,
		canCauseConflict: true,
		run: ({ world }, choice) => choose(world.restores, choice)?.(),
	},
};
