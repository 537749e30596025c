import { DEVICE_OPERATIONS } from './devices';
import { ENCRYPTION_OPERATIONS } from './encryption';
import { ENTRY_OPERATIONS } from './entries';
import { JOURNAL_OPERATIONS } from './journals';
import { NETWORK_OPERATIONS } from './network';
import type { Operations } from './operation';
import { PHOTO_OPERATIONS } from './photos';
import { SERVER_OPERATIONS } from './server';

export const OPERATIONS: Operations = {
	...ENTRY_OPERATIONS,
	...JOURNAL_OPERATIONS,
	...NETWORK_OPERATIONS,
	...DEVICE_OPERATIONS,
	...SERVER_OPERATIONS,
	...ENCRYPTION_OPERATIONS,
	...PHOTO_OPERATIONS,
};
