CREATE TABLE "blobs" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"journal_id" uuid,
	"is_stored" boolean DEFAULT false NOT NULL,
	"is_sealed" boolean DEFAULT false NOT NULL,
	"uses" integer DEFAULT 0 NOT NULL,
	"touched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blobs_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"user_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"token" uuid NOT NULL,
	CONSTRAINT "commits_user_id_seq_pk" PRIMARY KEY("user_id","seq")
);
--> statement-breakpoint
CREATE TABLE "deleted_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_email_hash_purpose_pk" PRIMARY KEY("email_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "grants_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"generation" integer NOT NULL,
	"token_hash" text NOT NULL,
	"refresh_hash" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	CONSTRAINT "grants_user_id_session_id_serial_pk" PRIMARY KEY("user_id","session_id","serial"),
	CONSTRAINT "grants_token" UNIQUE("token_hash"),
	CONSTRAINT "grants_refresh" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "heads" (
	"user_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"token" uuid NOT NULL,
	"purged_seq" bigint DEFAULT 0 NOT NULL,
	"news" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "heads_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"user_id" uuid NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	CONSTRAINT "identities_user_id_issuer_subject_pk" PRIMARY KEY("user_id","issuer","subject"),
	CONSTRAINT "identities_subject" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "photo_removals" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_visits" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"request" json NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"seq" bigint NOT NULL,
	"version" bigint NOT NULL,
	"change_ids" json NOT NULL,
	"writers" json NOT NULL,
	"journal_id" uuid,
	"key_id" uuid,
	"protection" json,
	"media_keys" json,
	"buried_at" timestamp with time zone,
	"bytes" integer NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "resets" (
	"user_id" uuid NOT NULL,
	"journal_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kdf_salt" text NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	CONSTRAINT "resets_user_id_journal_id_pk" PRIMARY KEY("user_id","journal_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "social_codes" (
	"user_id" uuid NOT NULL,
	"code_hash" text PRIMARY KEY NOT NULL,
	"issued_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_renews_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "blobs" ADD CONSTRAINT "blobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_user_id_session_id_sessions_user_id_id_fk" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "heads" ADD CONSTRAINT "heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resets" ADD CONSTRAINT "resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_codes" ADD CONSTRAINT "social_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "missing_blobs" ON "blobs" USING btree ("user_id","touched_at") WHERE uses > 0 and not is_stored;--> statement-breakpoint
CREATE INDEX "unnamed_blobs" ON "blobs" USING btree ("user_id") WHERE uses = 0;--> statement-breakpoint
CREATE INDEX "journals_by_seq" ON "records" USING btree ("user_id","seq") WHERE kind = 'journal';--> statement-breakpoint
CREATE INDEX "entries_by_seq" ON "records" USING btree ("user_id","seq") WHERE kind = 'entry';--> statement-breakpoint
CREATE INDEX "live_entries" ON "records" USING btree ("user_id","journal_id") WHERE journal_id is not null;--> statement-breakpoint
CREATE INDEX "tombstones" ON "records" USING btree ("user_id","buried_at") WHERE buried_at is not null;