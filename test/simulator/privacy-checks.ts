import { getConversionStatus } from '@/services/encryption/conversion-status';

import type { Call } from '../support/hardware';
import { countJpegs, openedFiles } from '../support/photos';
import type { World } from './world';

/** The journals whose plaintext a call carries. */
export function journalsExposedBy({ name, args }: Call): string[] {
	if (name === 'media.upload')
		return countJpegs([Buffer.from(args[1])]) ? [args[0].journalId] : [];
	if (name !== 'sync.push') return [];
	return args[0].records
		.filter(({ data }) => /^text\d+$/.test(data?.body))
		.map(({ data }) => data.journalId);
}

export async function checkPrivacy({ backend, email, leaks, machines }: World) {
	if (leaks.length > 0) throw new Error(`${leaks[0]} sent plaintext of an encrypted journal`);
	const devices = machines.map(({ name, tabs }) => ({ name, account: tabs[0].device.account }));
	for (const { id, protection } of await machines[0].tabs[0].device.journals()) {
		const isExposedIn = (files: Iterable<Buffer>) =>
			protection === 'encrypted' && [...files].some((bytes) => bytes.includes(id));
		const unsealed = (await backend.records(email)).flatMap(({ kind, data }) =>
			kind === 'entry' && data?.keyId === null ? [Buffer.from(data.journalId)] : [],
		);
		if (isExposedIn([...unsealed, ...(await backend.blobs(email)).values()]))
			throw new Error('Plaintext is left on the server');
		for (const { name, account } of devices) {
			if (isExposedIn(await openedFiles(account)))
				throw new Error(`A plain photo is left on ${name}`);
			const status = await getConversionStatus(account, id);
			if (status)
				throw new Error(`${name} never ends a conversion: ${JSON.stringify(status)}`);
		}
	}
}
