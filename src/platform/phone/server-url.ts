import { z } from 'zod';

export function parseServerUrl(setting: unknown): string {
	const result = z.url({ protocol: /^https$/ }).safeParse(setting);
	if (result.success) return result.data;
	throw new Error(
		'Build the app with EXPO_PUBLIC_SERVER_URL set to an HTTPS address, such as https://clasp.example.com',
	);
}
