CREATE TYPE "public"."quote_kind" AS ENUM('trade', 'settlement');--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "buyers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"region" text,
	"verified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "buyers_profile_id_unique" UNIQUE("profile_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text,
	"display_name" text DEFAULT '' NOT NULL,
	"region" text,
	"currency" text DEFAULT 'EUR' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_hash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_tickets" (
	"hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"crop_type" text,
	"maturity" text,
	"buyer_id" uuid,
	"threshold_cents" integer,
	"enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "firings" (
	"alert_id" uuid PRIMARY KEY NOT NULL,
	"fired_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bid_prices" (
	"bid_id" uuid NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "bid_prices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"time" timestamp (3) with time zone NOT NULL,
	"price_cents" integer NOT NULL,
	"deduction_cents" integer,
	CONSTRAINT "bid_prices_bid_id_sequence_pk" PRIMARY KEY("bid_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "bids" (
	"id" uuid PRIMARY KEY NOT NULL,
	"buyer_id" uuid NOT NULL,
	"crop_type" text NOT NULL,
	"campaign" text NOT NULL,
	"grade" text NOT NULL,
	"delivery_month" text NOT NULL,
	"site" text NOT NULL,
	"site_key" text NOT NULL,
	"terms" text NOT NULL,
	"price_cents" integer NOT NULL,
	"deduction_cents" integer,
	"net_cents" integer NOT NULL,
	"base_price_cents" integer,
	"increment_mills" integer,
	"previous_price_cents" integer,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"priced_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"farmer_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	CONSTRAINT "follows_pk" PRIMARY KEY("farmer_id","buyer_id")
);
--> statement-breakpoint
CREATE TABLE "hidden_buyers" (
	"farmer_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	CONSTRAINT "hidden_buyers_pk" PRIMARY KEY("farmer_id","buyer_id")
);
--> statement-breakpoint
CREATE TABLE "negotiated_quotes" (
	"farmer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"buyer_name" text NOT NULL,
	"buyer_id" uuid,
	"crop_type" text NOT NULL,
	"campaign" text NOT NULL,
	"grade" text NOT NULL,
	"delivery_month" text NOT NULL,
	"site" text NOT NULL,
	"price_cents" integer NOT NULL,
	"deduction_cents" integer NOT NULL,
	"kilograms" integer NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "negotiated_quotes_farmer_id_id_pk" PRIMARY KEY("farmer_id","id")
);
--> statement-breakpoint
CREATE TABLE "transport_costs" (
	"farmer_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"site_key" text NOT NULL,
	"site" text NOT NULL,
	"cost_cents" integer NOT NULL,
	CONSTRAINT "transport_costs_pk" PRIMARY KEY("farmer_id","buyer_id","site_key")
);
--> statement-breakpoint
CREATE TABLE "purged_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "database_kind" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"demo" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"farm_id" uuid NOT NULL,
	"farmer_id" uuid NOT NULL,
	"crop_type" text NOT NULL,
	"campaign" text NOT NULL,
	"grade" text DEFAULT 'standard' NOT NULL,
	"expected_kg" integer NOT NULL,
	"cash_need_date" date,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "farms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"storage_kg" integer,
	CONSTRAINT "farms_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "daily_prices" (
	"time" timestamp (3) with time zone NOT NULL,
	"series_id" integer NOT NULL,
	"kind" "quote_kind" NOT NULL,
	"day" date NOT NULL,
	"price_cents" integer NOT NULL,
	CONSTRAINT "daily_prices_series_id_day_pk" PRIMARY KEY("series_id","day")
);
--> statement-breakpoint
CREATE TABLE "price_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "price_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"file_name" text NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"added" integer NOT NULL,
	"corrected" integer NOT NULL,
	"graded_series" integer[] NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "price_series" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "price_series_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"market" text NOT NULL,
	"crop_type" text NOT NULL,
	"name" text NOT NULL,
	"grade" text,
	"latest_cents" integer,
	"latest_time" timestamp (3) with time zone,
	"latest_kind" "quote_kind",
	CONSTRAINT "price_series_name" UNIQUE("crop_type","market","name")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"time" timestamp (3) with time zone NOT NULL,
	"series_id" integer NOT NULL,
	"kind" "quote_kind" NOT NULL,
	"day" date NOT NULL,
	"price_cents" integer NOT NULL,
	"import_id" integer,
	"spike" boolean DEFAULT false NOT NULL,
	"accepted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "quotes_series_id_time_kind_pk" PRIMARY KEY("series_id","time","kind")
);
--> statement-breakpoint
CREATE TABLE "replaced_quotes" (
	"replaced_by" integer NOT NULL,
	"series_id" integer NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"kind" "quote_kind" NOT NULL,
	"price_cents" integer NOT NULL,
	"import_id" integer,
	"accepted" boolean NOT NULL,
	CONSTRAINT "replaced_quotes_replaced_by_series_id_time_kind_pk" PRIMARY KEY("replaced_by","series_id","time","kind")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"push_token" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"news" jsonb NOT NULL,
	"buyer_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notifications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"notification_id" bigint PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"bid_id" uuid,
	"buyer_id" uuid,
	"farmer_id" uuid,
	"crop_id" uuid,
	"buyer_name" text NOT NULL,
	"crop_type" text NOT NULL,
	"campaign" text NOT NULL,
	"grade" text NOT NULL,
	"kilograms" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"deduction_cents" integer,
	"delivery_start" date NOT NULL,
	"delivery_end" date NOT NULL,
	"site" text NOT NULL,
	"terms" text NOT NULL,
	"message" text NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_crops" (
	"farmer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_crops_farmer_id_id_pk" PRIMARY KEY("farmer_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"farmer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"crop_id" uuid,
	"sale_id" uuid,
	"text" text NOT NULL,
	CONSTRAINT "notes_farmer_id_id_pk" PRIMARY KEY("farmer_id","id")
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"farmer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"crop_id" uuid NOT NULL,
	"buyer_name" text NOT NULL,
	"date" date NOT NULL,
	"kilograms" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"channel" text NOT NULL,
	"offer_id" uuid,
	"deduction_cents" integer,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sales_farmer_id_id_pk" PRIMARY KEY("farmer_id","id"),
	CONSTRAINT "sales_offer_id_unique" UNIQUE("offer_id")
);
--> statement-breakpoint
CREATE TABLE "strategies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"crop_id" uuid NOT NULL,
	"target_cents" integer NOT NULL,
	"window_start" date NOT NULL,
	"window_end" date NOT NULL,
	CONSTRAINT "strategies_crop_id_unique" UNIQUE("crop_id")
);
--> statement-breakpoint
CREATE TABLE "tranches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"strategy_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"share" integer NOT NULL,
	"trigger_cents" integer NOT NULL,
	"triggered_at" timestamp (3) with time zone,
	"triggered_by" jsonb,
	"announced" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"volume_kg" integer DEFAULT 0 NOT NULL,
	"covered_kg" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "tranches_position_unique" UNIQUE("strategy_id","position")
);
--> statement-breakpoint
CREATE TABLE "help_articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"language" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"tags" text[] NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "support_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"thread_user_id" uuid NOT NULL,
	"from_role" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_message_id" uuid NOT NULL,
	"answered" boolean NOT NULL,
	"rank" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_capped_edits" (
	"farmer_id" uuid NOT NULL,
	"digest" text NOT NULL,
	CONSTRAINT "sync_capped_edits_farmer_id_digest_pk" PRIMARY KEY("farmer_id","digest")
);
--> statement-breakpoint
CREATE TABLE "sync_feeds" (
	"farmer_id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_versions" (
	"farmer_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "sync_versions_farmer_id_collection_record_id_pk" PRIMARY KEY("farmer_id","collection","record_id")
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buyers" ADD CONSTRAINT "buyers_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firings" ADD CONSTRAINT "firings_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bid_prices" ADD CONSTRAINT "bid_prices_bid_id_bids_id_fk" FOREIGN KEY ("bid_id") REFERENCES "public"."bids"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_buyers" ADD CONSTRAINT "hidden_buyers_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_buyers" ADD CONSTRAINT "hidden_buyers_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "negotiated_quotes" ADD CONSTRAINT "negotiated_quotes_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transport_costs" ADD CONSTRAINT "transport_costs_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transport_costs" ADD CONSTRAINT "transport_costs_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crops" ADD CONSTRAINT "crops_farm_id_farms_id_fk" FOREIGN KEY ("farm_id") REFERENCES "public"."farms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crops" ADD CONSTRAINT "crops_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "farms" ADD CONSTRAINT "farms_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_bid_id_bids_id_fk" FOREIGN KEY ("bid_id") REFERENCES "public"."bids"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_buyer_id_buyers_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."buyers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_crop_id_crops_id_fk" FOREIGN KEY ("crop_id") REFERENCES "public"."crops"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_crops" ADD CONSTRAINT "deleted_crops_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strategies" ADD CONSTRAINT "strategies_crop_id_crops_id_fk" FOREIGN KEY ("crop_id") REFERENCES "public"."crops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tranches" ADD CONSTRAINT "tranches_strategy_id_strategies_id_fk" FOREIGN KEY ("strategy_id") REFERENCES "public"."strategies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_thread_user_id_profiles_id_fk" FOREIGN KEY ("thread_user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_capped_edits" ADD CONSTRAINT "sync_capped_edits_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_feeds" ADD CONSTRAINT "sync_feeds_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_versions" ADD CONSTRAINT "sync_versions_farmer_id_profiles_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_session" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "alerts_user" ON "alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_buyer" ON "alerts" USING btree ("buyer_id") WHERE "alerts"."buyer_id" is not null;--> statement-breakpoint
CREATE INDEX "alerts_threshold" ON "alerts" USING btree ("type","crop_type",coalesce("maturity", ''),"threshold_cents") WHERE "alerts"."enabled";--> statement-breakpoint
CREATE INDEX "bids_ranked" ON "bids" USING btree ("crop_type","campaign","grade","net_cents" DESC NULLS FIRST,"delivery_month","created_at" DESC NULLS FIRST,"id") WHERE "bids"."status" = 'open';--> statement-breakpoint
CREATE INDEX "bids_ranked_at_site" ON "bids" USING btree ("buyer_id","crop_type","campaign","grade","site_key","price_cents" DESC NULLS FIRST,"delivery_month","created_at" DESC NULLS FIRST,"id") WHERE "bids"."status" = 'open';--> statement-breakpoint
CREATE INDEX "bids_buyer" ON "bids" USING btree ("buyer_id","status");--> statement-breakpoint
CREATE INDEX "follows_buyer" ON "follows" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "hidden_buyers_buyer" ON "hidden_buyers" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "negotiated_quotes_open" ON "negotiated_quotes" USING btree ("farmer_id","crop_type","expires_at");--> statement-breakpoint
CREATE INDEX "transport_costs_buyer" ON "transport_costs" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "crops_farmer" ON "crops" USING btree ("farmer_id");--> statement-breakpoint
CREATE INDEX "crops_farm" ON "crops" USING btree ("farm_id");--> statement-breakpoint
CREATE INDEX "quotes_spikes" ON "quotes" USING btree ("series_id") WHERE "quotes"."spike";--> statement-breakpoint
CREATE INDEX "devices_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_buyer" ON "notifications" USING btree ("buyer_id") WHERE "notifications"."buyer_id" is not null;--> statement-breakpoint
CREATE INDEX "offers_buyer" ON "offers" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_farmer" ON "offers" USING btree ("farmer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_bid" ON "offers" USING btree ("bid_id");--> statement-breakpoint
CREATE INDEX "offers_crop" ON "offers" USING btree ("crop_id");--> statement-breakpoint
CREATE INDEX "offers_pending" ON "offers" USING btree ("expires_at") WHERE "offers"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "sales_crop" ON "sales" USING btree ("crop_id","date");--> statement-breakpoint
CREATE INDEX "support_messages_thread" ON "support_messages" USING btree ("thread_user_id","sequence");--> statement-breakpoint
CREATE INDEX "support_threads_order" ON "support_threads" USING btree ("answered","rank");--> statement-breakpoint
CREATE INDEX "sync_versions_revision" ON "sync_versions" USING btree ("farmer_id","revision");