CREATE TABLE `staged_pages` (
	`page_index` integer PRIMARY KEY NOT NULL,
	`changes` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sync_states` ADD `backfill_cursor` text;