CREATE TABLE "attachment_files" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "attachment_files_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "integrator_keys" (
	"business_id" uuid NOT NULL,
	"encrypted_key" text NOT NULL,
	CONSTRAINT "integrator_keys_business_id_pk" PRIMARY KEY("business_id")
);
--> statement-breakpoint
CREATE TABLE "invoice_series" (
	"business_id" uuid NOT NULL,
	"prefix" text NOT NULL,
	"year" integer NOT NULL,
	"kind" text NOT NULL,
	"last_sequence_number" integer NOT NULL,
	"last_issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoice_series_business_id_prefix_year_pk" PRIMARY KEY("business_id","prefix","year")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"tax_id" text NOT NULL,
	"tax_office" text NOT NULL,
	"address" text NOT NULL,
	"district" text NOT NULL,
	"city" text NOT NULL,
	"phone" text,
	"invoice_prefix" text NOT NULL,
	"e_invoice_prefix" text NOT NULL,
	"expense_limit" bigint,
	"prices_include_vat" boolean NOT NULL,
	"receipt_terms" text,
	"warranty_months" integer NOT NULL,
	"trial_start" timestamp (3) with time zone NOT NULL,
	"subscription_end" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "businesses_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"active" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_boxes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"cash" bigint NOT NULL,
	"card" bigint NOT NULL,
	"transfer" bigint NOT NULL,
	"count_adjustment" bigint NOT NULL,
	"counted_at" timestamp (3) with time zone,
	CONSTRAINT "cash_boxes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_categories" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "cash_categories_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_moves" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"note" text,
	"reversal_of_id" uuid,
	"amount" bigint NOT NULL,
	"direction" text NOT NULL,
	"method" text NOT NULL,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"ref_type" text,
	"ref_id" uuid,
	CONSTRAINT "cash_moves_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "day_closes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"expected_cash" bigint NOT NULL,
	"counted_cash" bigint NOT NULL,
	"note" text,
	CONSTRAINT "day_closes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"customer_id" uuid,
	"work_order_id" uuid,
	"sale_id" uuid,
	"note" text,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "payments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "business_counters" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_version" bigint DEFAULT 0 NOT NULL,
	"last_work_order_number" integer DEFAULT 0 NOT NULL,
	"last_sale_number" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"tax_id_or_national_id" text,
	"tax_office" text,
	"email" text,
	"address" text,
	"district" text,
	"city" text,
	"note" text,
	"balance" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "customers_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"customer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"serial" text,
	"note" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "devices_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"note" text,
	"reversal_of_id" uuid,
	"customer_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid,
	"is_opening_balance" boolean NOT NULL,
	CONSTRAINT "ledger_entries_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"kind" text NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "flags_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"kind" text,
	"number" text,
	"uuid" uuid,
	"issued_at" timestamp (3) with time zone,
	"total_in_words" text,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"customer_id" uuid,
	"customer_snapshot" jsonb NOT NULL,
	"seller_snapshot" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"subtotal" bigint NOT NULL,
	"vat_total" bigint NOT NULL,
	"total" bigint NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"error" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "invoices_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "lines" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"stock_item_id" uuid,
	"description" text NOT NULL,
	"qty" bigint NOT NULL,
	"unit_price" bigint NOT NULL,
	"unit_cost" bigint NOT NULL,
	"vat_rate" integer NOT NULL,
	"price_includes_vat" boolean NOT NULL,
	"discount" bigint NOT NULL,
	"net" bigint NOT NULL,
	"vat" bigint NOT NULL,
	"gross" bigint NOT NULL,
	"cost" bigint NOT NULL,
	"returned_line_id" uuid,
	"posted_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "lines_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "sale_returns" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"sale_id" uuid NOT NULL,
	"total" bigint NOT NULL,
	"refund_id" uuid,
	CONSTRAINT "sale_returns_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"customer_id" uuid,
	"total" bigint NOT NULL,
	"pay_method" text NOT NULL,
	"paid" bigint NOT NULL,
	"returned_total" bigint NOT NULL,
	CONSTRAINT "sales_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_items" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"barcode" text,
	"barcode_key" text,
	"buy_price" bigint NOT NULL,
	"sell_price" bigint NOT NULL,
	"price_includes_vat" boolean NOT NULL,
	"vat_rate" integer NOT NULL,
	"qty" bigint NOT NULL,
	"min_qty" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "stock_items_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"note" text,
	"reversal_of_id" uuid,
	"stock_item_id" uuid NOT NULL,
	"delta" bigint NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid,
	CONSTRAINT "stock_moves_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "attachments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "screen_locks" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"credential" jsonb,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "screen_locks_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_order_events" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"assigned_member_id" uuid,
	CONSTRAINT "work_order_events_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_order_notes" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "work_order_notes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"number" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"fault" text NOT NULL,
	"accessories" text NOT NULL,
	"estimate" bigint,
	"due_date" date,
	"status" text NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"assigned_member_id" uuid,
	"discount" jsonb,
	"total" bigint NOT NULL,
	"paid" bigint NOT NULL,
	"tracking_token" text,
	"warranty_of_id" uuid,
	"warranty_months" integer,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "work_orders_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "subscription_orders" (
	"business_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"month_count" integer NOT NULL,
	"price" bigint NOT NULL,
	"ordered_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	CONSTRAINT "subscription_orders_business_id_reference_pk" PRIMARY KEY("business_id","reference"),
	CONSTRAINT "subscription_orders_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "member_syncs" (
	"business_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "member_syncs_business_id_member_id_pk" PRIMARY KEY("business_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" integer NOT NULL,
	"error" jsonb,
	CONSTRAINT "mutation_results_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "tracking_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"business_id" uuid,
	"work_order_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachment_files" ADD CONSTRAINT "attachment_files_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachment_files" ADD CONSTRAINT "attachment_files_id_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."attachments"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrator_keys" ADD CONSTRAINT "integrator_keys_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_series" ADD CONSTRAINT "invoice_series_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_boxes" ADD CONSTRAINT "cash_boxes_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_categories" ADD CONSTRAINT "cash_categories_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_moves" ADD CONSTRAINT "cash_moves_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_closes" ADD CONSTRAINT "day_closes_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_work_order_id_fk" FOREIGN KEY ("business_id","work_order_id") REFERENCES "public"."work_orders"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_sale_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_stock_item_id_fk" FOREIGN KEY ("business_id","stock_item_id") REFERENCES "public"."stock_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_returns" ADD CONSTRAINT "sale_returns_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_returns" ADD CONSTRAINT "sale_returns_sale_id_fk" FOREIGN KEY ("business_id","sale_id") REFERENCES "public"."sales"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_items" ADD CONSTRAINT "stock_items_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_stock_item_id_fk" FOREIGN KEY ("business_id","stock_item_id") REFERENCES "public"."stock_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_work_order_id_fk" FOREIGN KEY ("business_id","work_order_id") REFERENCES "public"."work_orders"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "screen_locks" ADD CONSTRAINT "screen_locks_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_events" ADD CONSTRAINT "work_order_events_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_events" ADD CONSTRAINT "work_order_events_work_order_id_fk" FOREIGN KEY ("business_id","work_order_id") REFERENCES "public"."work_orders"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_notes" ADD CONSTRAINT "work_order_notes_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_notes" ADD CONSTRAINT "work_order_notes_work_order_id_fk" FOREIGN KEY ("business_id","work_order_id") REFERENCES "public"."work_orders"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_customer_id_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_device_id_fk" FOREIGN KEY ("business_id","device_id") REFERENCES "public"."devices"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_orders" ADD CONSTRAINT "subscription_orders_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_syncs" ADD CONSTRAINT "member_syncs_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_links" ADD CONSTRAINT "tracking_links_business_id_business_counters_business_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."business_counters"("business_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_session_id_index" ON "refresh_tokens" USING btree ("user_id","session_id");--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "businesses_business_id_version_index" ON "businesses" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "members_business_id_version_index" ON "members" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_active_per_user" ON "members" USING btree ("user_id") WHERE active;--> statement-breakpoint
CREATE INDEX "cash_boxes_business_id_version_index" ON "cash_boxes" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "cash_categories_business_id_version_index" ON "cash_categories" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "cash_moves_business_id_version_index" ON "cash_moves" USING btree ("business_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "cash_moves_business_id_reversal_of_id_index" ON "cash_moves" USING btree ("business_id","reversal_of_id") WHERE reversal_of_id is not null;--> statement-breakpoint
CREATE INDEX "cash_moves_business_id_ref_id_index" ON "cash_moves" USING btree ("business_id","ref_id");--> statement-breakpoint
CREATE INDEX "day_closes_business_id_version_index" ON "day_closes" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "payments_business_id_version_index" ON "payments" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "payments_business_id_customer_id_index" ON "payments" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "payments_business_id_work_order_id_index" ON "payments" USING btree ("business_id","work_order_id");--> statement-breakpoint
CREATE INDEX "payments_business_id_sale_id_index" ON "payments" USING btree ("business_id","sale_id");--> statement-breakpoint
CREATE INDEX "customers_business_id_version_index" ON "customers" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "devices_business_id_version_index" ON "devices" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "devices_business_id_customer_id_index" ON "devices" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_business_id_version_index" ON "ledger_entries" USING btree ("business_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_business_id_reversal_of_id_index" ON "ledger_entries" USING btree ("business_id","reversal_of_id") WHERE reversal_of_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_business_id_customer_id_index" ON "ledger_entries" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_business_id_ref_id_index" ON "ledger_entries" USING btree ("business_id","ref_id");--> statement-breakpoint
CREATE INDEX "flags_business_id_version_index" ON "flags" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "flags_business_id_ref_id_index" ON "flags" USING btree ("business_id","ref_id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_version_index" ON "invoices" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "invoices_business_id_customer_id_index" ON "invoices" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_ref_id_index" ON "invoices" USING btree ("business_id","ref_id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_status_index" ON "invoices" USING btree ("business_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_business_id_number_index" ON "invoices" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "lines_business_id_version_index" ON "lines" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "lines_business_id_stock_item_id_index" ON "lines" USING btree ("business_id","stock_item_id");--> statement-breakpoint
CREATE INDEX "lines_business_id_ref_id_index" ON "lines" USING btree ("business_id","ref_id");--> statement-breakpoint
CREATE INDEX "sale_returns_business_id_version_index" ON "sale_returns" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "sale_returns_business_id_sale_id_index" ON "sale_returns" USING btree ("business_id","sale_id");--> statement-breakpoint
CREATE INDEX "sales_business_id_version_index" ON "sales" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "sales_business_id_customer_id_index" ON "sales" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sales_business_id_number_index" ON "sales" USING btree ("business_id","number");--> statement-breakpoint
CREATE INDEX "stock_items_business_id_version_index" ON "stock_items" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "stock_items_business_id_barcode_key_index" ON "stock_items" USING btree ("business_id","barcode_key");--> statement-breakpoint
CREATE INDEX "stock_moves_business_id_version_index" ON "stock_moves" USING btree ("business_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_moves_business_id_reversal_of_id_index" ON "stock_moves" USING btree ("business_id","reversal_of_id") WHERE reversal_of_id is not null;--> statement-breakpoint
CREATE INDEX "stock_moves_business_id_stock_item_id_index" ON "stock_moves" USING btree ("business_id","stock_item_id");--> statement-breakpoint
CREATE INDEX "attachments_business_id_version_index" ON "attachments" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "attachments_business_id_work_order_id_index" ON "attachments" USING btree ("business_id","work_order_id");--> statement-breakpoint
CREATE INDEX "screen_locks_business_id_version_index" ON "screen_locks" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "work_order_events_business_id_version_index" ON "work_order_events" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "work_order_events_business_id_work_order_id_index" ON "work_order_events" USING btree ("business_id","work_order_id");--> statement-breakpoint
CREATE INDEX "work_order_notes_business_id_version_index" ON "work_order_notes" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "work_order_notes_business_id_work_order_id_index" ON "work_order_notes" USING btree ("business_id","work_order_id");--> statement-breakpoint
CREATE INDEX "work_orders_business_id_version_index" ON "work_orders" USING btree ("business_id","version");--> statement-breakpoint
CREATE INDEX "work_orders_business_id_customer_id_index" ON "work_orders" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "work_orders_business_id_device_id_index" ON "work_orders" USING btree ("business_id","device_id");--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_business_id_number_index" ON "work_orders" USING btree ("business_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_business_id_email_index" ON "invitations" USING btree ("business_id","email");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "tracking_links_business_id_index" ON "tracking_links" USING btree ("business_id");