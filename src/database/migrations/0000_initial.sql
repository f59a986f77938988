CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`tax_id` text NOT NULL,
	`tax_office` text NOT NULL,
	`address` text NOT NULL,
	`district` text NOT NULL,
	`city` text NOT NULL,
	`phone` text,
	`invoice_prefix` text NOT NULL,
	`e_invoice_prefix` text NOT NULL,
	`expense_limit` integer,
	`prices_include_vat` integer NOT NULL,
	`receipt_terms` text,
	`warranty_months` integer NOT NULL,
	`trial_start` text NOT NULL,
	`subscription_end` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flags` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`ref_type` text NOT NULL,
	`ref_id` text NOT NULL,
	`at` text NOT NULL,
	`resolved_at` text
);
--> statement-breakpoint
CREATE INDEX `flags_by_ref` ON `flags` (`ref_id`);--> statement-breakpoint
CREATE INDEX `flags_by_resolution` ON `flags` (`resolved_at`,`at`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`role` text NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cash_boxes` (
	`id` text PRIMARY KEY NOT NULL,
	`cash` integer NOT NULL,
	`card` integer NOT NULL,
	`transfer` integer NOT NULL,
	`count_adjustment` integer NOT NULL,
	`counted_at` text
);
--> statement-breakpoint
CREATE TABLE `cash_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cash_moves` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`note` text,
	`reversal_of_id` text,
	`amount` integer NOT NULL,
	`direction` text NOT NULL,
	`method` text NOT NULL,
	`kind` text NOT NULL,
	`category` text NOT NULL,
	`ref_type` text,
	`ref_id` text
);
--> statement-breakpoint
CREATE INDEX `cash_moves_by_time` ON `cash_moves` (`at`);--> statement-breakpoint
CREATE INDEX `cash_moves_by_ref` ON `cash_moves` (`ref_id`);--> statement-breakpoint
CREATE INDEX `cash_moves_by_reversal` ON `cash_moves` (`reversal_of_id`) WHERE reversal_of_id is not null;--> statement-breakpoint
CREATE TABLE `day_closes` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`expected_cash` integer NOT NULL,
	`counted_cash` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `day_closes_by_time` ON `day_closes` (`at`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`method` text NOT NULL,
	`customer_id` text,
	`work_order_id` text,
	`sale_id` text,
	`note` text,
	`voided_at` text
);
--> statement-breakpoint
CREATE INDEX `payments_by_customer` ON `payments` (`customer_id`,`at`);--> statement-breakpoint
CREATE INDEX `payments_by_order` ON `payments` (`work_order_id`);--> statement-breakpoint
CREATE INDEX `payments_by_sale` ON `payments` (`sale_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`tax_id_or_national_id` text,
	`tax_office` text,
	`email` text,
	`address` text,
	`district` text,
	`city` text,
	`note` text,
	`balance` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_by_name` ON `customers` (`sort_key`,`id`,`deleted`);--> statement-breakpoint
CREATE INDEX `customers_by_balance` ON `customers` (`balance`,`id`);--> statement-breakpoint
CREATE INDEX `customers_deleted` ON `customers` (`deleted`) WHERE deleted;--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`type` text NOT NULL,
	`brand` text NOT NULL,
	`model` text NOT NULL,
	`serial` text,
	`note` text,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `devices_by_customer` ON `devices` (`customer_id`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`note` text,
	`reversal_of_id` text,
	`customer_id` text NOT NULL,
	`amount` integer NOT NULL,
	`ref_type` text NOT NULL,
	`ref_id` text,
	`is_opening_balance` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_by_customer` ON `ledger_entries` (`customer_id`,`at`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_ref` ON `ledger_entries` (`ref_id`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_reversal` ON `ledger_entries` (`reversal_of_id`) WHERE reversal_of_id is not null;--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text,
	`number` text,
	`uuid` text,
	`issued_at` text,
	`total_in_words` text,
	`ref_type` text NOT NULL,
	`ref_id` text NOT NULL,
	`customer_id` text,
	`customer_snapshot` text NOT NULL,
	`seller_snapshot` text NOT NULL,
	`lines` text NOT NULL,
	`subtotal` integer NOT NULL,
	`vat_total` integer NOT NULL,
	`total` integer NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`error` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoices_by_creation` ON `invoices` (`created_at`,`id`,`deleted`);--> statement-breakpoint
CREATE INDEX `invoices_by_id` ON `invoices` (`id`,`deleted`,`created_at`);--> statement-breakpoint
CREATE INDEX `invoices_by_status` ON `invoices` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `invoices_by_customer` ON `invoices` (`customer_id`);--> statement-breakpoint
CREATE INDEX `invoices_by_ref` ON `invoices` (`ref_id`);--> statement-breakpoint
CREATE TABLE `lines` (
	`id` text PRIMARY KEY NOT NULL,
	`ref_type` text NOT NULL,
	`ref_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`stock_item_id` text,
	`description` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`unit_cost` integer NOT NULL,
	`vat_rate` integer NOT NULL,
	`price_includes_vat` integer NOT NULL,
	`discount` integer NOT NULL,
	`net` integer NOT NULL,
	`vat` integer NOT NULL,
	`gross` integer NOT NULL,
	`cost` integer NOT NULL,
	`returned_line_id` text,
	`posted_at` text,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `lines_by_ref` ON `lines` (`ref_id`,`deleted`,`net`);--> statement-breakpoint
CREATE INDEX `lines_by_posting` ON `lines` (`posted_at`,`net`,`cost`,`vat`,`vat_rate`,`kind`,`qty`,`stock_item_id`,`description`) WHERE posted_at is not null;--> statement-breakpoint
CREATE TABLE `sale_returns` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`sale_id` text NOT NULL,
	`total` integer NOT NULL,
	`refund_id` text
);
--> statement-breakpoint
CREATE INDEX `sale_returns_by_sale` ON `sale_returns` (`sale_id`);--> statement-breakpoint
CREATE TABLE `sales` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`number` integer,
	`customer_id` text,
	`total` integer NOT NULL,
	`pay_method` text NOT NULL,
	`paid` integer NOT NULL,
	`returned_total` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sales_by_time` ON `sales` (`at`);--> statement-breakpoint
CREATE INDEX `sales_by_customer` ON `sales` (`customer_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `sales_on_account` ON `sales` (`at`) WHERE paid < total;--> statement-breakpoint
CREATE INDEX `sales_with_returns` ON `sales` (`at`) WHERE returned_total > 0;--> statement-breakpoint
CREATE TABLE `search_tokens` (
	`table_name` text NOT NULL,
	`token` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`table_name`, `token`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `search_tokens_by_record` ON `search_tokens` (`record_id`,`token`);--> statement-breakpoint
CREATE TABLE `stock_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`barcode` text,
	`barcode_key` text,
	`buy_price` integer NOT NULL,
	`sell_price` integer NOT NULL,
	`price_includes_vat` integer NOT NULL,
	`vat_rate` integer NOT NULL,
	`qty` integer NOT NULL,
	`min_qty` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_items_by_name` ON `stock_items` (`sort_key`,`id`,`deleted`);--> statement-breakpoint
CREATE INDEX `stock_items_by_barcode` ON `stock_items` (`barcode_key`);--> statement-breakpoint
CREATE INDEX `stock_items_low` ON `stock_items` (`sort_key`,`id`) WHERE not deleted and qty <= min_qty;--> statement-breakpoint
CREATE INDEX `stock_items_out` ON `stock_items` (`sort_key`,`id`) WHERE not deleted and qty <= 0;--> statement-breakpoint
CREATE INDEX `stock_items_deleted` ON `stock_items` (`deleted`) WHERE deleted;--> statement-breakpoint
CREATE TABLE `stock_moves` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`note` text,
	`reversal_of_id` text,
	`stock_item_id` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`ref_id` text
);
--> statement-breakpoint
CREATE INDEX `stock_moves_by_item` ON `stock_moves` (`stock_item_id`,`at`,`ref_id`,`reason`);--> statement-breakpoint
CREATE INDEX `stock_moves_by_reversal` ON `stock_moves` (`reversal_of_id`) WHERE reversal_of_id is not null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`mutation` text NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_error` ON `outbox` (`error_code`);--> statement-breakpoint
CREATE TABLE `server_snapshots` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text,
	PRIMARY KEY(`table_name`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_states` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`schema_signature` text NOT NULL,
	`synced_at` text,
	`clock_offset_ms` integer NOT NULL,
	`clock_floor` text NOT NULL,
	`public_url` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voice_commands` (
	`id` text PRIMARY KEY NOT NULL,
	`audio_path` text,
	`transcript` text NOT NULL,
	`intent` text NOT NULL,
	`fields` text NOT NULL,
	`status` text NOT NULL,
	`at` text NOT NULL,
	`language` text NOT NULL,
	`error_code` text,
	`failed_at` text,
	`record_id` text
);
--> statement-breakpoint
CREATE INDEX `voice_commands_by_status` ON `voice_commands` (`status`,`id`);--> statement-breakpoint
CREATE TABLE `attachment_files` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`is_uploaded` integer NOT NULL,
	`error_code` text,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attachment_files_id_unique` ON `attachment_files` (`id`);--> statement-breakpoint
CREATE INDEX `attachment_files_by_upload` ON `attachment_files` (`is_uploaded`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`work_order_id` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_by_order` ON `attachments` (`work_order_id`);--> statement-breakpoint
CREATE TABLE `screen_locks` (
	`id` text PRIMARY KEY NOT NULL,
	`credential` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `work_order_events` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`work_order_id` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`assigned_member_id` text
);
--> statement-breakpoint
CREATE INDEX `work_order_events_by_order` ON `work_order_events` (`work_order_id`);--> statement-breakpoint
CREATE TABLE `work_order_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`member_id` text NOT NULL,
	`work_order_id` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `work_order_notes_by_order` ON `work_order_notes` (`work_order_id`);--> statement-breakpoint
CREATE TABLE `work_orders` (
	`id` text PRIMARY KEY NOT NULL,
	`number` integer,
	`customer_id` text NOT NULL,
	`device_id` text NOT NULL,
	`fault` text NOT NULL,
	`accessories` text NOT NULL,
	`estimate` integer,
	`due_date` text,
	`status` text NOT NULL,
	`status_changed_at` text NOT NULL,
	`assigned_member_id` text,
	`discount` text,
	`total` integer NOT NULL,
	`paid` integer NOT NULL,
	`tracking_token` text,
	`warranty_of_id` text,
	`warranty_months` integer,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `work_orders_by_creation` ON `work_orders` (`created_at`);--> statement-breakpoint
CREATE INDEX `work_orders_by_status` ON `work_orders` (`status`,`status_changed_at`);--> statement-breakpoint
CREATE INDEX `work_orders_by_customer` ON `work_orders` (`customer_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `work_orders_by_device` ON `work_orders` (`device_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `work_orders_by_tracking_token` ON `work_orders` (`tracking_token`);