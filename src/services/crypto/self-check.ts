import { ClaspError } from '../errors';
import { fromBase64, toBase64 } from './base64';
import { createCipher, type CryptoPorts } from './sealed';
import { secretBytes } from './verifier';

const KNOWN_ANSWER = 'Aap+aZUW9uRm2E0X8g59kWsua6ta/WmzDTbEQGb8lITzhQ==';
const LABEL = { purpose: 'entry', journalId: 'journal', itemId: 'item' } as const;

/** A phone's crypto is native code that no test runs. If it were wrong, writing would be lost. */
export async function checkCryptography(ports: CryptoPorts): Promise<void> {
	const text = secretBytes('cafe\u0301');
	const kdf = { name: 'argon2id', memoryKiB: 64, passes: 2, lanes: 1 } as const;
	const key = await ports.cryptography.argon2id(text, new Uint8Array(16), kdf);
	const cipher = await createCipher(ports, key);
	for (const sealed of [fromBase64(KNOWN_ANSWER), await cipher.seal(LABEL, text)]) {
		const opened = await cipher.open(LABEL, sealed);
		if (!opened || toBase64(opened) !== toBase64(text)) {
			throw new ClaspError(
				'Encryption isn’t working properly on this device, so nothing was changed.',
			);
		}
	}
}
