import type { Ports } from '@/ports';
import type { Bytes } from '@/ports/cryptography';

export type CryptoPorts = Pick<Ports, 'cryptography' | 'random'>;

/** What an item is and where it belongs. It opens nowhere else. */
export interface Label {
	readonly purpose: 'key' | 'link' | 'next' | 'entry' | 'media' | 'off' | 'file';
	readonly journalId: string;
	readonly itemId: string;
}

export interface Cipher {
	seal(label: Label, plaintext: Bytes): Promise<Bytes>;
	/** Null if the key, the label or any byte is wrong. */
	open(label: Label, sealed: Bytes): Promise<Bytes | null>;
}

const FORMAT = 1;
const IV_BYTES = 12;
const HEADER_BYTES = 1 + IV_BYTES;

function algorithmFor({ purpose, journalId, itemId }: Label, iv: Bytes): AesGcmParams {
	const additionalData = new TextEncoder().encode(
		`clasp/${FORMAT}/${purpose}/${journalId}/${itemId}`,
	);
	return { name: 'AES-GCM', iv, additionalData };
}

/** Seals as `format | iv | AES-256-GCM ciphertext | tag`. */
export async function createCipher(
	{ cryptography, random }: CryptoPorts,
	raw: Bytes,
): Promise<Cipher> {
	const { subtle } = cryptography;
	const key = await subtle.importKey('raw', raw, { name: 'AES-GCM' }, false, [
		'encrypt',
		'decrypt',
	]);
	return {
		async seal(label, plaintext) {
			const iv = random.bytes(IV_BYTES);
			const ciphertext = await subtle.encrypt(algorithmFor(label, iv), key, plaintext);
			const sealed = new Uint8Array(HEADER_BYTES + ciphertext.byteLength);
			sealed.set([FORMAT, ...iv]);
			sealed.set(new Uint8Array(ciphertext), HEADER_BYTES);
			return sealed;
		},
		async open(label, sealed) {
			if (sealed[0] !== FORMAT) return null;
			const algorithm = algorithmFor(label, sealed.slice(1, HEADER_BYTES));
			return subtle.decrypt(algorithm, key, sealed.slice(HEADER_BYTES)).then(
				(plaintext) => new Uint8Array(plaintext),
				() => null,
			);
		},
	};
}

/** Hides an item's exact size from the server. */
export function padded(bytes: Bytes, multiple: number, filler: number): Bytes {
	const result = new Uint8Array(Math.ceil(bytes.length / multiple) * multiple);
	result.fill(filler, bytes.length).set(bytes);
	return result;
}
