CREATE TABLE "devices" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid,
	"state" text DEFAULT 'pending' NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"secret_hash" text,
	"token_hash" text NOT NULL,
	"previous_device_id" text,
	"name" text,
	"platform" text,
	"app_version" text,
	"sample_prefix" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"approved_at" timestamp with time zone,
	"approved_by" text,
	"revoked_at" timestamp with time zone,
	"revoked_by" text,
	"last_contact_at" timestamp with time zone,
	"unsent_entry_count" integer,
	CONSTRAINT "devices_secret_hash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"bytes" integer NOT NULL,
	"remote_key" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"org_id" uuid NOT NULL,
	"trial_id" text NOT NULL,
	"sequence" bigint NOT NULL,
	"first_sequence" bigint NOT NULL,
	"entry_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"is_current" boolean NOT NULL,
	"device_id" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"content" jsonb NOT NULL,
	"content_bytes" integer NOT NULL,
	"kind" text NOT NULL,
	"trait_id" text,
	"plot_ids" text[] NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "revisions_trial_id_org_id_sequence_pk" PRIMARY KEY("trial_id","org_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "sample_statuses" (
	"org_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"trial_id" text NOT NULL,
	"status" text NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "sample_statuses_entry_id_org_id_pk" PRIMARY KEY("entry_id","org_id")
);
--> statement-breakpoint
CREATE TABLE "administrators" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "administrators_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "api_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"trial_sequence" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"administrator_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "server_state_single_row" CHECK ("server_state"."id")
);
--> statement-breakpoint
CREATE TABLE "plots" (
	"org_id" uuid NOT NULL,
	"trial_id" text NOT NULL,
	"id" text NOT NULL,
	"ordinal" integer NOT NULL,
	"label" text NOT NULL,
	"row" integer NOT NULL,
	"range" integer NOT NULL,
	"treatment" text,
	"polygon" json NOT NULL,
	"min_width_m" double precision NOT NULL,
	"attributes" json NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "plots_org_id_trial_id_id_pk" PRIMARY KEY("org_id","trial_id","id")
);
--> statement-breakpoint
CREATE TABLE "traits" (
	"org_id" uuid NOT NULL,
	"trial_id" text NOT NULL,
	"id" text NOT NULL,
	"protocol_id" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"description" text,
	"unit" text,
	"expected_min" double precision,
	"expected_max" double precision,
	"categories" json,
	"subsample_count" integer NOT NULL,
	"order" integer NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "traits_org_id_trial_id_id_pk" PRIMARY KEY("org_id","trial_id","id")
);
--> statement-breakpoint
CREATE TABLE "trials" (
	"org_id" uuid NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"season" text NOT NULL,
	"crop" text,
	"protocol_id" text NOT NULL,
	"bbox" json NOT NULL,
	"plot_count" integer NOT NULL,
	"layout_version" text NOT NULL,
	"basemap" json,
	"archived" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"entry_sequence" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "trials_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_statuses" ADD CONSTRAINT "sample_statuses_org_id_trial_id_trials_org_id_id_fk" FOREIGN KEY ("org_id","trial_id") REFERENCES "public"."trials"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "administrators" ADD CONSTRAINT "administrators_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_administrator_id_administrators_id_fk" FOREIGN KEY ("administrator_id") REFERENCES "public"."administrators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plots" ADD CONSTRAINT "plots_org_id_trial_id_trials_org_id_id_fk" FOREIGN KEY ("org_id","trial_id") REFERENCES "public"."trials"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "traits" ADD CONSTRAINT "traits_org_id_trial_id_trials_org_id_id_fk" FOREIGN KEY ("org_id","trial_id") REFERENCES "public"."trials"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trials" ADD CONSTRAINT "trials_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "devices_org_id_sample_prefix_index" ON "devices" USING btree ("org_id","sample_prefix");--> statement-breakpoint
CREATE UNIQUE INDEX "devices_code_index" ON "devices" USING btree ("code") WHERE "devices"."state" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "revisions_entry_id_org_id_ordinal_index" ON "revisions" USING btree ("entry_id","org_id","ordinal");--> statement-breakpoint
CREATE INDEX "revisions_current_index" ON "revisions" USING btree ("trial_id","org_id","first_sequence") WHERE "revisions"."is_current" and not "revisions"."deleted";--> statement-breakpoint
CREATE INDEX "sample_statuses_trial_id_org_id_sequence_index" ON "sample_statuses" USING btree ("trial_id","org_id","sequence");--> statement-breakpoint
CREATE INDEX "administrators_org_id_index" ON "administrators" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "api_keys_org_id_index" ON "api_keys" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "members_org_id_index" ON "members" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sessions_administrator_id_index" ON "sessions" USING btree ("administrator_id");