-- `entry_counts` and `tags` follow the entries that lists show.
CREATE TRIGGER `count_inserted_entry` AFTER INSERT ON `records`
WHEN new.journal_id IS NOT NULL
BEGIN
	INSERT INTO entry_counts VALUES (new.journal_id, 1)
		ON CONFLICT DO UPDATE SET count = count + 1;
	INSERT INTO tags SELECT DISTINCT new.journal_id, value, 1 FROM json_each(new.tags) WHERE true
		ON CONFLICT DO UPDATE SET uses = uses + 1;
END;
--> statement-breakpoint
-- Only tombstones are ever deleted, and they count for nothing, so deleting needs no trigger.
CREATE TRIGGER `count_updated_entry` AFTER UPDATE OF journal_id, tags ON `records`
WHEN old.journal_id IS NOT new.journal_id OR old.tags IS NOT new.tags
BEGIN
	INSERT INTO entry_counts SELECT new.journal_id, 1 WHERE new.journal_id IS NOT NULL
		ON CONFLICT DO UPDATE SET count = count + 1;
	UPDATE entry_counts SET count = count - 1 WHERE journal_id = old.journal_id;
	DELETE FROM entry_counts WHERE journal_id = old.journal_id AND count = 0;
	INSERT INTO tags SELECT DISTINCT new.journal_id, value, 1 FROM json_each(new.tags) WHERE true
		ON CONFLICT DO UPDATE SET uses = uses + 1;
	UPDATE tags SET uses = uses - 1
		WHERE journal_id = old.journal_id AND name IN (SELECT value FROM json_each(old.tags));
	DELETE FROM tags
		WHERE journal_id = old.journal_id AND name IN (SELECT value FROM json_each(old.tags)) AND uses = 0;
END;
