/** What Node and browsers have, and React Native's Hermes lacks or isn't known to have. */
const BEYOND_HERMES = [
	/\.(toSorted|isWellFormed|toWellFormed|throwIfAborted|transferToFixedLength)\(/,
	/\.(symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)\(/,
	/\.(keys|values|entries)\(\)\.(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)\(/,
	/\b(Object|Map)\.groupBy\(/,
	/\b(Array\.fromAsync|Promise\.(try|withResolvers)|RegExp\.escape|Iterator\.from)\(/,
	/\bUint8Array\.from(Base64|Hex)\(/,
	/\bnew Intl\.(?!Collator|DateTimeFormat|NumberFormat)\w+/,
	/\bnew (FinalizationRegistry|SharedArrayBuffer|BroadcastChannel|Worker)\b/,
	/\bcrypto\.(subtle|getRandomValues|randomUUID)\b/,
	/\bWebAssembly\.\w+\(/,
];

/** Each checks for the feature first, or uses it only for something that Clasp never asks of it. */
const HARMLESS = [
	/\/axios\/.*: crypto\.getRandomValues/,
	/\/(@scure\/base|react-native-quick-crypto)\/.*: (Uint8Array\.from|\.isWellFormed)/,
	/\/drizzle-orm\/cache\/.*: crypto\.subtle/,
	/\/expo\/src\/async-require\/.*: new Worker/,
	/\/react-hook-form\/.*: crypto\.randomUUID/,
	// These keys are an array.
	/\/expo-router\/build\/getRoutesCore\.js: \.keys/,
];

export function callsBeyondHermes(path: string, text: string): string[] {
	const code = text.replace(/^[ \t]*(\*|\/\/).*/gm, '');
	return BEYOND_HERMES.flatMap((pattern) => pattern.exec(code)?.[0] ?? [])
		.map((call) => `${path}: ${call}`)
		.filter((finding) => !HARMLESS.some((pattern) => pattern.test(finding)));
}
