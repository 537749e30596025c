/** What Node and browsers have, and React Native's Hermes lacks or isn't known to have. */
export const BEYOND_HERMES = [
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
