import { createDatabases } from '../../../src/platform/browser/databases';
import { files } from '../../../src/platform/browser/files';
import { createLifecycle } from '../../../src/platform/browser/lifecycle';
import { secrets } from '../../../src/platform/browser/secrets';
import { createTabs } from '../../../src/platform/browser/tabs';

/** Runs in the page. These adapters need nothing of Expo, so they bundle without Metro. */
export function createPorts() {
	return {
		databases: createDatabases(createTabs()),
		files,
		lifecycle: createLifecycle(),
		secrets,
	};
}
