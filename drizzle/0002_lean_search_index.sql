-- Indexes of short prefixes made the index nearly three times as costly to build, and to erase from.
-- The indexer fills the new table from the records.
DROP TABLE `search_index`;
--> statement-breakpoint
DELETE FROM `search_keys`;
--> statement-breakpoint
DELETE FROM `search_progress`;
--> statement-breakpoint
CREATE VIRTUAL TABLE `search_index` USING fts5(
	keys, content = '', detail = none, columnsize = 0, tokenize = "ascii tokenchars '#@-'"
);
--> statement-breakpoint
INSERT INTO `search_index` (search_index, rank) VALUES ('secure-delete', 1);
