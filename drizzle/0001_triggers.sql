-- `entry_counts` and `tags` follow the entries that lists show.
CREATE TRIGGER `count_inserted_entry` AFTER INSERT ON `records`
WHEN new.journal_id IS NOT NULL
BEGIN
	INSERT INTO entry_counts VALUES (new.journal_id, new.key_id, 1)
		ON CONFLICT DO UPDATE SET count = count + 1;
	INSERT INTO tags SELECT DISTINCT new.journal_id, value, 1 FROM json_each(new.tags) WHERE true
		ON CONFLICT DO UPDATE SET uses = uses + 1;
END;
--> statement-breakpoint
-- Only tombstones are ever deleted, and they count for nothing, so deleting needs no trigger.
CREATE TRIGGER `count_updated_entry` AFTER UPDATE OF journal_id, key_id, tags ON `records`
WHEN old.journal_id IS NOT new.journal_id OR old.key_id IS NOT new.key_id OR old.tags IS NOT new.tags
BEGIN
	INSERT INTO entry_counts SELECT new.journal_id, new.key_id, 1 WHERE new.journal_id IS NOT NULL
		ON CONFLICT DO UPDATE SET count = count + 1;
	UPDATE entry_counts SET count = count - 1 WHERE journal_id = old.journal_id AND key_id = old.key_id;
	DELETE FROM entry_counts WHERE journal_id = old.journal_id AND count = 0;
	INSERT INTO tags SELECT DISTINCT new.journal_id, value, 1 FROM json_each(new.tags) WHERE true
		ON CONFLICT DO UPDATE SET uses = uses + 1;
	UPDATE tags SET uses = uses - 1
		WHERE journal_id = old.journal_id AND name IN (SELECT value FROM json_each(old.tags));
	DELETE FROM tags
		WHERE journal_id = old.journal_id AND name IN (SELECT value FROM json_each(old.tags)) AND uses = 0;
END;
--> statement-breakpoint
-- However the last entry leaves a key, or plaintext, the file is scrubbed before the journal counts as sealed.
CREATE TRIGGER `scrub_after_last_entry` AFTER DELETE ON `entry_counts`
BEGIN
	INSERT INTO journal_guards (journal_id, is_scrub_due) VALUES (old.journal_id, true)
		ON CONFLICT DO UPDATE SET is_scrub_due = true;
END;
--> statement-breakpoint
-- `blob_uses` follows the records that have photos. What is known of a blob outlasts sealing its entry.
CREATE TRIGGER `name_blobs_of_updated_record` AFTER UPDATE OF named_blobs ON `records`
WHEN old.named_blobs IS NOT NULL OR new.named_blobs IS NOT NULL
BEGIN
	DELETE FROM blob_uses WHERE record_id = new.id
		AND blob_uses.key NOT IN (SELECT value ->> 'key' FROM json_each(new.named_blobs));
	INSERT INTO blob_uses (record_id, key, journal_id, photo_id, size, key_id, bytes)
		SELECT new.id, value ->> 'key', value ->> 'journalId', value ->> 'photoId', value ->> 'size',
			value ->> 'keyId', value ->> 'bytes'
		FROM json_each(new.named_blobs) WHERE true
		ON CONFLICT DO UPDATE SET
			photo_id = excluded.photo_id, size = excluded.size, key_id = excluded.key_id, bytes = excluded.bytes
			WHERE excluded.key_id <> '?';
END;
--> statement-breakpoint
-- Sets off the trigger above.
CREATE TRIGGER `name_blobs_of_inserted_record` AFTER INSERT ON `records`
WHEN new.named_blobs IS NOT NULL
BEGIN
	UPDATE records SET named_blobs = new.named_blobs WHERE id = new.id;
END;
--> statement-breakpoint
-- The app folds text into keys, so the tokenizer only has to split at spaces.
CREATE VIRTUAL TABLE `search_index` USING fts5(
	keys, content = '', detail = none, columnsize = 0, prefix = '1 2 3', tokenize = "ascii tokenchars '#@-'"
);
--> statement-breakpoint
INSERT INTO `search_index` (search_index, rank) VALUES ('secure-delete', 1);
--> statement-breakpoint
-- Taking words out of the index is slow, so a save only marks them.
CREATE TRIGGER `outdate_search_keys` AFTER UPDATE OF sequence ON `records`
BEGIN
	UPDATE search_keys SET is_stale = true WHERE sequence = old.sequence;
END;
