CREATE TABLE `account_news` (
	`id` integer PRIMARY KEY NOT NULL,
	`news` text NOT NULL,
	`server_lead` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `blob_uses` (
	`record_id` text NOT NULL,
	`key` text NOT NULL,
	`journal_id` text NOT NULL,
	`photo_id` text NOT NULL,
	`size` text NOT NULL,
	`key_id` text NOT NULL,
	`bytes` integer NOT NULL,
	PRIMARY KEY(`record_id`, `key`)
);
--> statement-breakpoint
CREATE INDEX `uses_by_blob` ON `blob_uses` (`key`);--> statement-breakpoint
CREATE INDEX `uses_by_photo` ON `blob_uses` (`photo_id`);--> statement-breakpoint
CREATE INDEX `uses_by_key` ON `blob_uses` (`journal_id`,`key_id`);--> statement-breakpoint
CREATE TABLE `blobs` (
	`key` text PRIMARY KEY NOT NULL,
	`journal_id` text NOT NULL,
	`photo_id` text NOT NULL,
	`size` text NOT NULL,
	`key_id` text NOT NULL,
	`bytes` integer NOT NULL,
	`state` text NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`used_at` integer NOT NULL,
	`unshown_since` integer
);
--> statement-breakpoint
CREATE INDEX `blobs_by_photo` ON `blobs` (`photo_id`);--> statement-breakpoint
CREATE INDEX `blobs_by_key` ON `blobs` (`journal_id`,`key_id`);--> statement-breakpoint
CREATE INDEX `blobs_by_state` ON `blobs` (`state`,`size`,`bytes`);--> statement-breakpoint
CREATE TABLE `entry_counts` (
	`journal_id` text NOT NULL,
	`key_id` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`journal_id`, `key_id`)
);
--> statement-breakpoint
CREATE TABLE `journal_guards` (
	`journal_id` text PRIMARY KEY NOT NULL,
	`held_key` text,
	`sealed_key_id` text,
	`is_scrub_due` integer DEFAULT false NOT NULL,
	`has_unsynced_photo_keys` integer DEFAULT false NOT NULL,
	`tries` text
);
--> statement-breakpoint
CREATE TABLE `last_used_journal` (
	`id` integer PRIMARY KEY NOT NULL,
	`journal_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` integer PRIMARY KEY NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notices_message_unique` ON `notices` (`message`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`stage` integer NOT NULL,
	`state` text NOT NULL,
	`is_sent` integer NOT NULL,
	`rejection` text,
	`copies` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_in_order` ON `outbox` (`state`,`stage`,`position`);--> statement-breakpoint
CREATE TABLE `records` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`version` integer NOT NULL,
	`change_id` text NOT NULL,
	`history` text NOT NULL,
	`deleted_at` text,
	`purge_at` integer,
	`journal_id` text,
	`entry_time` integer,
	`key_id` text NOT NULL,
	`tags` text NOT NULL,
	`named_blobs` text,
	`data` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `records_id_unique` ON `records` (`id`);--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `records` (`journal_id`,`entry_time`,`id`) WHERE journal_id is not null;--> statement-breakpoint
CREATE INDEX `journals` ON `records` (`kind`) WHERE kind = 'journal';--> statement-breakpoint
CREATE INDEX `tombstones` ON `records` (`purge_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`message` text NOT NULL,
	`enabled` integer NOT NULL,
	`notification_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_keys` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`minute` integer NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`keys` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stale_search_keys` ON `search_keys` (`sequence`) WHERE is_stale;--> statement-breakpoint
CREATE TABLE `search_progress` (
	`id` integer PRIMARY KEY NOT NULL,
	`sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `seen_in_recovery` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursor` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`recovery` text,
	`last_synced_at` integer
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`journal_id` text NOT NULL,
	`name` text NOT NULL,
	`uses` integer NOT NULL,
	PRIMARY KEY(`journal_id`, `name`)
);
--> statement-breakpoint
CREATE TABLE `unlocks` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`journal_id` text NOT NULL,
	`entered_at` integer NOT NULL,
	`reset_id` text
);
--> statement-breakpoint
CREATE TABLE `unreadable_records` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text
);
--> statement-breakpoint
CREATE TABLE `unsealed_arrivals` (
	`id` text PRIMARY KEY NOT NULL
);
