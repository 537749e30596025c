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
