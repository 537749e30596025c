-- Stale search keys get a list of their own, so that marking them leaves their pages as they are.
-- From this version on, a base in `outbox.copies` leaves out data that is the same as its record's.
CREATE TABLE `stale_keys` (
	`sequence` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO `stale_keys` SELECT `sequence` FROM `search_keys` WHERE is_stale;
--> statement-breakpoint
DROP TRIGGER `outdate_search_keys`;
--> statement-breakpoint
DROP INDEX `stale_search_keys`;
--> statement-breakpoint
ALTER TABLE `search_keys` DROP COLUMN `is_stale`;
--> statement-breakpoint
-- Taking words out of the index is slow, so a save only marks them.
CREATE TRIGGER `outdate_search_keys` AFTER UPDATE OF sequence ON `records`
BEGIN
	INSERT INTO stale_keys SELECT sequence FROM search_keys WHERE sequence = old.sequence;
END;
