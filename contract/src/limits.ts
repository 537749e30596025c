const MIB = 1024 * 1024;

/** Text limits count Unicode code points, as zod does. */
export const LIMITS = {
	journalTitleCharacters: 60,
	entryTitleCharacters: 120,
	bodyCharacters: 1_000_000,
	tagCharacters: 30,
	tagsPerEntry: 20,
	photosPerEntry: 10,
	coverPresets: 16,
	/** The app offers the rest only with Pro. */
	freeCoverPresets: 12,
	/** Holds the longest body even if JSON escapes every character before it is sealed. */
	sealedBodyBytes: 9 * MIB,
	pageRecords: 2000,
	pageBytes: 16 * MIB,
	/** In one request, where an empty list or object counts twice. Holds a page of the fullest entries. */
	jsonValues: 400_000,
	blobBytes: 20 * MIB,
	keysPerCheck: 400,
	unnamedBlobDays: 30,
	changeIds: 16,
	tombstoneDays: 30,
	codeDigits: 6,
	deviceNameCharacters: 60,
	resetDays: 7,
} as const;
