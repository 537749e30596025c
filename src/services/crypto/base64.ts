import { base64 } from '@scure/base';
import { attempt } from 'es-toolkit';

import type { Bytes } from '@/ports/cryptography';

export function toBase64(bytes: Bytes): string {
	return base64.encode(bytes);
}

/** Garbled text gives no bytes, which then fail to open like any other damage. */
export function fromBase64(text: string): Bytes {
	const [, bytes] = attempt(() => base64.decode(text));
	return new Uint8Array(bytes ?? []);
}
