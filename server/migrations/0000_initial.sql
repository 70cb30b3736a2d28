CREATE TYPE "public"."shelf_life_unit" AS ENUM('hours', 'days', 'months');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'paid');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('admin', 'manager', 'worker');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('none', 'active', 'past_due', 'canceled');--> statement-breakpoint
CREATE TYPE "public"."billing_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."tag_color" AS ENUM('green', 'blue', 'amber', 'purple', 'pink', 'gray');--> statement-breakpoint
CREATE TYPE "public"."term_action" AS ENUM('create', 'edit', 'remove', 'sold_out', 'discount_applied', 'delete');--> statement-breakpoint
CREATE TYPE "public"."term_status" AS ENUM('active', 'discount', 'to_remove', 'removed', 'sold_out');--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"secret_hash" text NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_secret_hash_key" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"barcode" text,
	"barcode_key" text,
	"plu" text,
	"title" text NOT NULL,
	"section_id" uuid NOT NULL,
	"photo_url" text,
	"shelf_life_amount" integer,
	"shelf_life_unit" "shelf_life_unit",
	"variable_measure_prefix" text,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "cards_chain_id_key" UNIQUE("chain_id","id"),
	CONSTRAINT "cards_title_check" CHECK (char_length("cards"."title") between 1 and 120),
	CONSTRAINT "cards_barcode_check" CHECK (char_length("cards"."barcode") between 1 and 128),
	CONSTRAINT "cards_barcode_key_check" CHECK (("cards"."barcode" is null) = ("cards"."barcode_key" is null)),
	CONSTRAINT "cards_plu_check" CHECK (char_length("cards"."plu") between 1 and 32),
	CONSTRAINT "cards_shelf_life_amount_check" CHECK ("cards"."shelf_life_amount" between 1 and 9999),
	CONSTRAINT "cards_shelf_life_unit_check" CHECK (("cards"."shelf_life_amount" is null) = ("cards"."shelf_life_unit" is null)),
	CONSTRAINT "cards_prefix_check" CHECK ("cards"."variable_measure_prefix" ~ '^[0-9]{6,8}$')
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pending_user_id" uuid,
	"detached_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reference_products" (
	"barcode_key" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"plu" text,
	"photo_url" text
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"discount_days" integer DEFAULT 0 NOT NULL,
	"discount_percent" integer DEFAULT 0 NOT NULL,
	"is_system" boolean DEFAULT false NOT NULL,
	"is_fallback" boolean DEFAULT false NOT NULL,
	"version" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sections_chain_id_key" UNIQUE("chain_id","id"),
	CONSTRAINT "sections_name_check" CHECK (char_length("sections"."name") between 1 and 80),
	CONSTRAINT "sections_discount_days_check" CHECK ("sections"."discount_days" between 0 and 60),
	CONSTRAINT "sections_discount_percent_check" CHECK ("sections"."discount_percent" between 0 and 90)
);
--> statement-breakpoint
CREATE TABLE "chains" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"subscription_status" "subscription_status" DEFAULT 'none' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "chains_name_check" CHECK (char_length("chains"."name") between 1 and 80)
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"name" text NOT NULL,
	"removal_lead_days" integer DEFAULT 0 NOT NULL,
	"timezone" text NOT NULL,
	"last_recomputed_date" date,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "stores_chain_id_key" UNIQUE("chain_id","id"),
	CONSTRAINT "stores_name_check" CHECK (char_length("stores"."name") between 1 and 80),
	CONSTRAINT "stores_removal_lead_days_check" CHECK ("stores"."removal_lead_days" between 0 and 30)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"store_id" uuid,
	"role" "user_role" NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "users_chain_id_key" UNIQUE("chain_id","id"),
	CONSTRAINT "users_store_check" CHECK (("users"."role" = 'admin') = ("users"."store_id" is null)),
	CONSTRAINT "users_display_name_check" CHECK (char_length("users"."display_name") between 1 and 80),
	CONSTRAINT "users_email_check" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "store_subscriptions" (
	"platform" "billing_platform" NOT NULL,
	"purchase_id" text NOT NULL,
	"chain_id" uuid NOT NULL,
	"plan" "plan" NOT NULL,
	"status" "subscription_status" NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "store_subscriptions_pkey" PRIMARY KEY("platform","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "database_epoch" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "database_epoch_singleton_check" CHECK ("database_epoch"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "operations" (
	"user_id" uuid NOT NULL,
	"client_op_id" uuid NOT NULL,
	"chain_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"result_id" uuid,
	"summary" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "operations_pkey" PRIMARY KEY("user_id","client_op_id")
);
--> statement-breakpoint
CREATE TABLE "version_counters" (
	"scope_id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "action_logs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "action_logs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"chain_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	"action" "term_action" NOT NULL,
	"quantity" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"color" "tag_color" NOT NULL,
	"version" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "tags_name_check" CHECK (char_length("tags"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chain_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"expiry_date" date NOT NULL,
	"quantity" integer NOT NULL,
	"status" "term_status" NOT NULL,
	"tag_ids" uuid[] DEFAULT '{}' NOT NULL,
	"client_op_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp (3) with time zone,
	"discount_applied_at" timestamp (3) with time zone,
	"discount_percent" integer,
	"merged_into_id" uuid,
	"version" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "terms_store_id_key" UNIQUE("store_id","id"),
	CONSTRAINT "terms_client_op_id_key" UNIQUE("created_by","client_op_id"),
	CONSTRAINT "terms_quantity_check" CHECK ("terms"."quantity" between 1 and 1000000),
	CONSTRAINT "terms_discount_percent_check" CHECK ("terms"."discount_percent" between 0 and 90),
	CONSTRAINT "terms_closed_at_check" CHECK (("terms"."status" in ('removed', 'sold_out')) = ("terms"."closed_at" is not null)),
	CONSTRAINT "terms_closed_by_check" CHECK (("terms"."closed_by" is null) = ("terms"."closed_at" is null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fkey" FOREIGN KEY ("chain_id","user_id") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_section_fkey" FOREIGN KEY ("chain_id","section_id") REFERENCES "public"."sections"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_created_by_fkey" FOREIGN KEY ("chain_id","created_by") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_pending_user_fkey" FOREIGN KEY ("chain_id","pending_user_id") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_store_fkey" FOREIGN KEY ("chain_id","store_id") REFERENCES "public"."stores"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_subscriptions" ADD CONSTRAINT "store_subscriptions_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operations" ADD CONSTRAINT "operations_user_fkey" FOREIGN KEY ("chain_id","user_id") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "version_counters" ADD CONSTRAINT "version_counters_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_logs" ADD CONSTRAINT "action_logs_user_fkey" FOREIGN KEY ("chain_id","user_id") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_logs" ADD CONSTRAINT "action_logs_term_fkey" FOREIGN KEY ("store_id","term_id") REFERENCES "public"."terms"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_chain_id_chains_id_fk" FOREIGN KEY ("chain_id") REFERENCES "public"."chains"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_store_fkey" FOREIGN KEY ("chain_id","store_id") REFERENCES "public"."stores"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_store_fkey" FOREIGN KEY ("chain_id","store_id") REFERENCES "public"."stores"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_item_fkey" FOREIGN KEY ("chain_id","item_id") REFERENCES "public"."cards"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_created_by_fkey" FOREIGN KEY ("chain_id","created_by") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_closed_by_fkey" FOREIGN KEY ("chain_id","closed_by") REFERENCES "public"."users"("chain_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_merged_into_fkey" FOREIGN KEY ("store_id","merged_into_id") REFERENCES "public"."terms"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempt_counters_expiry_index" ON "attempt_counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_barcode_key" ON "cards" USING btree ("chain_id","barcode_key") WHERE "cards"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "cards_sync_index" ON "cards" USING btree ("chain_id","version","id");--> statement-breakpoint
CREATE INDEX "media_detached_index" ON "media" USING btree ("detached_at") WHERE "media"."detached_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sections_name_key" ON "sections" USING btree ("chain_id",lower("name")) WHERE "sections"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "sections_system_key" ON "sections" USING btree ("chain_id") WHERE "sections"."is_system";--> statement-breakpoint
CREATE UNIQUE INDEX "sections_fallback_key" ON "sections" USING btree ("chain_id") WHERE "sections"."is_fallback";--> statement-breakpoint
CREATE INDEX "stores_sync_index" ON "stores" USING btree ("chain_id","version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_key" ON "users" USING btree ("email") WHERE "users"."active";--> statement-breakpoint
CREATE INDEX "users_sync_index" ON "users" USING btree ("chain_id","version","id");--> statement-breakpoint
CREATE INDEX "store_subscriptions_chain_index" ON "store_subscriptions" USING btree ("chain_id");--> statement-breakpoint
CREATE INDEX "action_logs_store_index" ON "action_logs" USING btree ("store_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_name_key" ON "tags" USING btree ("store_id",lower("name")) WHERE "tags"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "tags_sync_index" ON "tags" USING btree ("store_id","version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "terms_open_key" ON "terms" USING btree ("store_id","expiry_date","item_id") WHERE "terms"."closed_at" is null and "terms"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "terms_closed_index" ON "terms" USING btree ("store_id","closed_at","id") WHERE "terms"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "terms_closed_expiry_index" ON "terms" USING btree ("store_id","expiry_date","closed_at","id") WHERE "terms"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "terms_closed_tags_index" ON "terms" USING gin ("tag_ids") WHERE "terms"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "terms_sync_index" ON "terms" USING btree ("store_id","version","id");--> statement-breakpoint
CREATE INDEX "terms_item_index" ON "terms" USING btree ("item_id","store_id");