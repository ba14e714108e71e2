CREATE TABLE "devices" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_key" bigint NOT NULL,
	"token" text NOT NULL,
	"gateway" text NOT NULL,
	"disabled_reason" text,
	"throttled_until" timestamp with time zone,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_session_key_unique" UNIQUE("session_key"),
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "managers" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "managers_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" text NOT NULL,
	"id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"is_active" boolean NOT NULL,
	"preferences" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "managers_email_unique" UNIQUE("email"),
	CONSTRAINT "managers_id_unique" UNIQUE("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sessions_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"manager_key" bigint NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"manager_key" bigint NOT NULL,
	"candidate_key" bigint NOT NULL,
	"job_key" bigint NOT NULL,
	"kind" text NOT NULL,
	"stage_name" text,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "coalescing_windows" (
	"device_key" bigint NOT NULL,
	"job_key" bigint NOT NULL,
	"kind" text NOT NULL,
	"next_send_at" timestamp with time zone NOT NULL,
	"covered_alert_id" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "coalescing_windows_device_key_job_key_kind_pk" PRIMARY KEY("device_key","job_key","kind")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pushes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"alert_id" bigint NOT NULL,
	"device_key" bigint NOT NULL,
	"gateway" text NOT NULL,
	"is_coalesced" boolean NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"outcome" text,
	"reason" text,
	"finished_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "evaluations" (
	"candidate_key" bigint PRIMARY KEY NOT NULL,
	"summary" text NOT NULL,
	"competencies" jsonb NOT NULL,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"candidate_key" bigint PRIMARY KEY NOT NULL,
	"duration_ms" integer,
	"transcript" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"completed_at" timestamp with time zone,
	"has_completed" boolean NOT NULL,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"candidate_key" bigint,
	"content_type" text NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"upload_expires_at" timestamp with time zone,
	CONSTRAINT "recordings_candidate_key_unique" UNIQUE("candidate_key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"candidate_key" bigint PRIMARY KEY NOT NULL,
	"summary" text NOT NULL,
	"strengths" jsonb NOT NULL,
	"concerns" jsonb NOT NULL,
	"changed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidates" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "candidates_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" text NOT NULL,
	"id" text NOT NULL,
	"job_key" bigint NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"source" text NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	"stage_id" text NOT NULL,
	"reject_reason" text,
	"fit_score" double precision,
	"grade" text,
	"interview_status" text DEFAULT 'none' NOT NULL,
	"is_imported" boolean NOT NULL,
	"details_changed_at" timestamp with time zone NOT NULL,
	"stage_changed_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "candidates_id_unique" UNIQUE("id","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "job_views" (
	"job_key" bigint NOT NULL,
	"manager_key" bigint NOT NULL,
	"last_candidate_key" bigint NOT NULL,
	CONSTRAINT "job_views_job_key_manager_key_pk" PRIMARY KEY("job_key","manager_key")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"key" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "jobs_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" text NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"location" text NOT NULL,
	"status" text NOT NULL,
	"apply_url" text NOT NULL,
	"stages" jsonb NOT NULL,
	"removed_stages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"details_changed_at" timestamp with time zone NOT NULL,
	"status_changed_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "jobs_id_unique" UNIQUE("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "pending_moves" (
	"candidate_key" bigint PRIMARY KEY NOT NULL,
	"workspace_id" text NOT NULL,
	"initial_stage_id" text NOT NULL,
	"upstream_stage_id" text NOT NULL,
	"upstream_changed_at" timestamp with time zone,
	"by_manager_id" text,
	"should_alert" boolean NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stage_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stage_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"candidate_key" bigint NOT NULL,
	"from_stage_id" text NOT NULL,
	"to_stage_id" text NOT NULL,
	"by_manager_id" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stage_counts" (
	"job_key" bigint NOT NULL,
	"stage_id" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "stage_counts_job_key_stage_id_pk" PRIMARY KEY("job_key","stage_id")
);
--> statement-breakpoint
CREATE TABLE "stars" (
	"candidate_key" bigint NOT NULL,
	"manager_key" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "stars_candidate_key_manager_key_pk" PRIMARY KEY("candidate_key","manager_key")
);
--> statement-breakpoint
CREATE TABLE "change_feed" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "change_feed_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" text NOT NULL,
	"job_key" bigint NOT NULL,
	"candidate_key" bigint,
	"change" jsonb NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"workspace_id" text NOT NULL,
	"scope" text NOT NULL,
	"id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_id_workspace_id_scope_pk" PRIMARY KEY("id","workspace_id","scope")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"workspace_id" text NOT NULL,
	"entity" text NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "tombstones_id_workspace_id_entity_pk" PRIMARY KEY("id","workspace_id","entity")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_key_sessions_key_fk" FOREIGN KEY ("session_key") REFERENCES "public"."sessions"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "managers" ADD CONSTRAINT "managers_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_manager_key_managers_key_fk" FOREIGN KEY ("manager_key") REFERENCES "public"."managers"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coalescing_windows" ADD CONSTRAINT "coalescing_windows_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coalescing_windows" ADD CONSTRAINT "coalescing_windows_job_key_jobs_key_fk" FOREIGN KEY ("job_key") REFERENCES "public"."jobs"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_job_key_jobs_key_fk" FOREIGN KEY ("job_key") REFERENCES "public"."jobs"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_views" ADD CONSTRAINT "job_views_job_key_jobs_key_fk" FOREIGN KEY ("job_key") REFERENCES "public"."jobs"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_views" ADD CONSTRAINT "job_views_manager_key_managers_key_fk" FOREIGN KEY ("manager_key") REFERENCES "public"."managers"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_moves" ADD CONSTRAINT "pending_moves_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_changes" ADD CONSTRAINT "stage_changes_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_counts" ADD CONSTRAINT "stage_counts_job_key_jobs_key_fk" FOREIGN KEY ("job_key") REFERENCES "public"."jobs"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_manager_key_managers_key_fk" FOREIGN KEY ("manager_key") REFERENCES "public"."managers"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_feed" ADD CONSTRAINT "change_feed_job_key_jobs_key_fk" FOREIGN KEY ("job_key") REFERENCES "public"."jobs"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_feed" ADD CONSTRAINT "change_feed_candidate_key_candidates_key_fk" FOREIGN KEY ("candidate_key") REFERENCES "public"."candidates"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_manager_key_index" ON "sessions" USING btree ("manager_key");--> statement-breakpoint
CREATE INDEX "alerts_manager_key_id_index" ON "alerts" USING btree ("manager_key","id");--> statement-breakpoint
CREATE INDEX "alerts_candidate_key_index" ON "alerts" USING btree ("candidate_key");--> statement-breakpoint
CREATE INDEX "alerts_created_at_index" ON "alerts" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "alerts_unread_index" ON "alerts" USING btree ("manager_key","job_key","kind","created_at") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "pushes_alert_id_index" ON "pushes" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "pushes_pending_index" ON "pushes" USING btree ("gateway","due_at") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "candidates_job_key_index" ON "candidates" USING btree ("job_key");--> statement-breakpoint
CREATE INDEX "candidates_new_index" ON "candidates" USING btree ("job_key","key") WHERE not is_imported;--> statement-breakpoint
CREATE INDEX "pending_moves_due_at_index" ON "pending_moves" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "stage_changes_candidate_key_index" ON "stage_changes" USING btree ("candidate_key");--> statement-breakpoint
CREATE INDEX "change_feed_job_key_index" ON "change_feed" USING btree ("job_key");--> statement-breakpoint
CREATE INDEX "change_feed_candidate_key_index" ON "change_feed" USING btree ("candidate_key");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");