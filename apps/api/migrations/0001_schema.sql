CREATE TYPE "public"."document_audience" AS ENUM('internal', 'company', 'portal', 'everyone');--> statement-breakpoint
CREATE TYPE "public"."gate_method" AS ENUM('card', 'name');--> statement-breakpoint
CREATE TYPE "public"."gate_outcome" AS ENUM('cleared', 'not_cleared', 'cannot_confirm');--> statement-breakpoint
CREATE TYPE "public"."hazard_kind" AS ENUM('hazard', 'near_miss', 'spill');--> statement-breakpoint
CREATE TYPE "public"."hazard_state" AS ENUM('new', 'actioned', 'closed');--> statement-breakpoint
CREATE TYPE "public"."import_state" AS ENUM('draft', 'running', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."portal_role" AS ENUM('manager', 'member', 'client', 'subcontractor');--> statement-breakpoint
CREATE TYPE "public"."delivery_method" AS ENUM('push', 'email');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('mention', 'assignment', 'status', 'expiry');--> statement-breakpoint
CREATE TYPE "public"."org_role" AS ENUM('admin', 'member');--> statement-breakpoint
CREATE TYPE "public"."portal_type" AS ENUM('client_project', 'subcontractor_tracking', 'document_control', 'audit_compliance', 'custom');--> statement-breakpoint
CREATE TYPE "public"."qualification_state" AS ENUM('pending', 'approved', 'rejected', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."qualification_holder" AS ENUM('company', 'worker');--> statement-breakpoint
CREATE TYPE "public"."renewal_request_kind" AS ENUM('manual', 'automatic', 'rejection');--> statement-breakpoint
CREATE TYPE "public"."compliance_status" AS ENUM('missing', 'expired', 'expiring', 'compliant');--> statement-breakpoint
CREATE TYPE "public"."task_priority" AS ENUM('low', 'normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."task_repeat" AS ENUM('weekly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'in_progress', 'blocked', 'done', 'cancelled');--> statement-breakpoint
CREATE TABLE "identities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"has_name" boolean DEFAULT false NOT NULL,
	CONSTRAINT "identities_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"push_token" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_seen_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"email" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sign_in_challenges_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"portal_id" uuid,
	"company_id" uuid,
	"actor_id" uuid,
	"resource" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"action" text NOT NULL,
	"label" text NOT NULL,
	"before" jsonb,
	"after" jsonb,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_receipts" (
	"auth_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" json,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_receipts_auth_id_key_pk" PRIMARY KEY("auth_id","key")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portal_id" uuid NOT NULL,
	"name" text NOT NULL,
	"is_client_visible" boolean DEFAULT false NOT NULL,
	"is_subcontractor_visible" boolean DEFAULT false NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"revision" integer NOT NULL,
	"parent_id" uuid,
	"reply_number" integer,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"search_text" text NOT NULL,
	"attachment_key" uuid,
	"mentions" uuid[] DEFAULT '{}' NOT NULL,
	"mentioned_users" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "messages_position_unique" UNIQUE("channel_id","position")
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"user_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"last_read_position" integer NOT NULL,
	"last_read_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "read_markers_user_id_channel_id_pk" PRIMARY KEY("user_id","channel_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"task_id" uuid,
	"document_id" uuid,
	"subcontractor_id" uuid,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"mentioned_users" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "comments_one_target" CHECK (num_nonnulls("comments"."task_id", "comments"."document_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "daily_runs" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"run_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrective_actions" (
	"task_id" uuid PRIMARY KEY NOT NULL,
	"portal_id" uuid NOT NULL,
	"inspection_id" uuid,
	"item_key" text,
	"hazard_id" uuid,
	"prior_photo_keys" uuid[] NOT NULL,
	"completed_by" uuid,
	"verified_by" uuid,
	"verified_at" timestamp(3) with time zone,
	"reopen_reason" text,
	CONSTRAINT "corrective_actions_one_source" CHECK (num_nonnulls("corrective_actions"."inspection_id", "corrective_actions"."hazard_id") = 1),
	CONSTRAINT "corrective_actions_other_verifier" CHECK ("corrective_actions"."verified_by" <> "corrective_actions"."completed_by")
);
--> statement-breakpoint
CREATE TABLE "document_confirmations" (
	"doc_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"confirmed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "document_confirmations_doc_id_user_id_version_pk" PRIMARY KEY("doc_id","user_id","version")
);
--> statement-breakpoint
CREATE TABLE "document_pages" (
	"portal_id" uuid NOT NULL,
	"doc_id" uuid NOT NULL,
	"page_number" integer NOT NULL,
	"text" text NOT NULL,
	"words" "tsvector" NOT NULL,
	CONSTRAINT "document_pages_doc_id_page_number_pk" PRIMARY KEY("doc_id","page_number")
);
--> statement-breakpoint
CREATE TABLE "document_read_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"doc_id" uuid NOT NULL,
	"user_id" uuid,
	"team_id" uuid,
	CONSTRAINT "document_read_requests_unique" UNIQUE NULLS NOT DISTINCT("doc_id","user_id","team_id"),
	CONSTRAINT "document_read_requests_one_subject" CHECK (num_nonnulls("document_read_requests"."user_id", "document_read_requests"."team_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "document_versions" (
	"doc_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"file_key" uuid NOT NULL,
	"thumbnail_key" uuid,
	CONSTRAINT "document_versions_doc_id_version_pk" PRIMARY KEY("doc_id","version")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"folder" text NOT NULL,
	"title" text NOT NULL,
	"tags" text[] NOT NULL,
	"audience" "document_audience" NOT NULL,
	"subcontractor_id" uuid,
	"is_evidence" boolean DEFAULT false NOT NULL,
	"current_version" integer DEFAULT 0 NOT NULL,
	"search_text" text NOT NULL,
	"created_by" uuid,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"purged_at" timestamp(3) with time zone,
	CONSTRAINT "documents_portal_unique" UNIQUE("portal_id","id"),
	CONSTRAINT "documents_company_audience_has_company" CHECK ("documents"."audience" <> 'company' or "documents"."subcontractor_id" is not null),
	CONSTRAINT "documents_evidence_has_company_audience" CHECK (not "documents"."is_evidence" or "documents"."audience" = 'company')
);
--> statement-breakpoint
CREATE TABLE "files" (
	"file_key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"is_attached" boolean NOT NULL,
	"uploaded_by" uuid,
	"uploaded_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_contents" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gate_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portal_id" uuid NOT NULL,
	"worker_id" uuid,
	"worker_name" text,
	"company_name" text,
	"search_text" text NOT NULL,
	"method" "gate_method" NOT NULL,
	"outcome" "gate_outcome" NOT NULL,
	"reasons" text[] NOT NULL,
	"was_offline" boolean NOT NULL,
	"roster_generated_at" timestamp(3) with time zone NOT NULL,
	"checked_by" uuid NOT NULL,
	"checked_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hazards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portal_id" uuid NOT NULL,
	"kind" "hazard_kind" NOT NULL,
	"description" text NOT NULL,
	"photo_key" uuid,
	"state" "hazard_state" DEFAULT 'new' NOT NULL,
	"closing_note" text,
	"reported_by" uuid NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "hazards_portal_unique" UNIQUE("portal_id","id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"content" "bytea",
	"layout" json NOT NULL,
	"mapping" json,
	"committed_by" uuid,
	"state" "import_state" DEFAULT 'draft' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"summary" json,
	"failure_reason" text,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_leases" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"renewed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "filed_reports" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	CONSTRAINT "filed_reports_documentId_unique" UNIQUE("document_id")
);
--> statement-breakpoint
CREATE TABLE "inspection_photos" (
	"file_key" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	CONSTRAINT "inspection_photos_file_key_inspection_id_pk" PRIMARY KEY("file_key","inspection_id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portal_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"location" text NOT NULL,
	"subcontractor_id" uuid,
	"answers" jsonb NOT NULL,
	"passed_count" integer NOT NULL,
	"failed_count" integer NOT NULL,
	"failed_items" jsonb NOT NULL,
	"finished_by" uuid NOT NULL,
	"finished_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "inspections_portal_unique" UNIQUE("portal_id","id")
);
--> statement-breakpoint
CREATE TABLE "template_versions" (
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"sections" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "template_versions_template_id_version_pk" PRIMARY KEY("template_id","version")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"current_version" integer NOT NULL,
	"name_key" text NOT NULL,
	"deleted_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invite_addresses" (
	"invite_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"role" "portal_role" NOT NULL,
	"subcontractor_id" uuid,
	"email" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invites_address_unique" UNIQUE("portal_id","email"),
	CONSTRAINT "invites_contact_has_company" CHECK (("invites"."role" = 'subcontractor') = ("invites"."subcontractor_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "portal_members" (
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"role" "portal_role" NOT NULL,
	"subcontractor_id" uuid,
	"user_id" uuid NOT NULL,
	CONSTRAINT "portal_members_portal_id_user_id_pk" PRIMARY KEY("portal_id","user_id"),
	CONSTRAINT "portal_members_contact_has_company" CHECK (("portal_members"."role" = 'subcontractor') = ("portal_members"."subcontractor_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "notification_opt_outs" (
	"auth_id" uuid NOT NULL,
	"method" "delivery_method" NOT NULL,
	"kind" "notification_kind" NOT NULL,
	CONSTRAINT "notification_opt_outs_auth_id_method_kind_pk" PRIMARY KEY("auth_id","method","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"focus" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"text" text NOT NULL,
	"deduplication_key" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone,
	"digest_id" uuid
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"compliance_date" date NOT NULL,
	"onboarded_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"org_role" "org_role" NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "users_identity_unique" UNIQUE("auth_id","org_id"),
	CONSTRAINT "users_org_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "portals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type_label" "portal_type" NOT NULL,
	"modules" text[] NOT NULL,
	"color" text NOT NULL,
	"custom_fields" jsonb NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "portals_org_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid,
	"type_id" uuid NOT NULL,
	"source_portal_id" uuid NOT NULL,
	"number" text,
	"issued_on" date,
	"starts_on" date NOT NULL,
	"expires_on" date,
	"evidence_doc_id" uuid,
	"evidence_version" integer,
	"evidence_file_key" uuid,
	"state" "qualification_state" NOT NULL,
	"reason" text,
	"submitted_by" uuid,
	"reviewed_by" uuid,
	"reviewed_at" timestamp(3) with time zone,
	"warned_threshold" integer,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "qualifications_date_order" CHECK ("qualifications"."expires_on" >= "qualifications"."starts_on")
);
--> statement-breakpoint
CREATE TABLE "qualification_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"required" boolean NOT NULL,
	"warn_days" integer NOT NULL,
	"expires" boolean NOT NULL,
	"held_by" "qualification_holder" NOT NULL,
	"trade_ids" uuid[] NOT NULL,
	"portal_ids" uuid[] NOT NULL,
	CONSTRAINT "qualification_types_name_unique" UNIQUE("org_id","name_key"),
	CONSTRAINT "qualification_types_org_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	CONSTRAINT "trades_name_unique" UNIQUE("org_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "chasing_portals" (
	"portal_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renewal_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"subcontractor_id" uuid NOT NULL,
	"kind" "renewal_request_kind" NOT NULL,
	"email" text NOT NULL,
	"items" json NOT NULL,
	"rejection_text" text,
	"requested_by" uuid,
	"requested_on" date NOT NULL,
	"is_sent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	"submitted_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_name" text NOT NULL,
	"trade" text,
	"contact_email" text,
	"phone" text,
	CONSTRAINT "companies_name_unique" UNIQUE("org_id","name_key"),
	CONSTRAINT "companies_org_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "subcontractor_tallies" (
	"portal_id" uuid NOT NULL,
	"compliance_status" "compliance_status" NOT NULL,
	"cleared" boolean NOT NULL,
	"subcontractor_count" integer NOT NULL,
	"expiring_count" integer NOT NULL,
	CONSTRAINT "subcontractor_tallies_pk" PRIMARY KEY("portal_id","compliance_status","cleared")
);
--> statement-breakpoint
CREATE TABLE "subcontractors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"custom_values" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"waivers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"suspension" jsonb,
	"sort_name" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"requirements" json DEFAULT '[]'::json NOT NULL,
	"compliance_status" "compliance_status" DEFAULT 'missing' NOT NULL,
	"cleared" boolean DEFAULT false NOT NULL,
	"expiring_count" integer DEFAULT 0 NOT NULL,
	"first_expiry_on" date,
	"next_change_on" date,
	CONSTRAINT "subcontractors_company_unique" UNIQUE("portal_id","company_id"),
	CONSTRAINT "subcontractors_portal_unique" UNIQUE("portal_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "task_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"task_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"field" text NOT NULL,
	"old_value" text,
	"new_value" text,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_photos" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "task_photos_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"task_id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	"added_by" uuid NOT NULL,
	CONSTRAINT "task_photos_file_unique" UNIQUE("task_id","file_key")
);
--> statement-breakpoint
CREATE TABLE "task_scopes" (
	"portal_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"scope_id" uuid NOT NULL,
	"open_count" integer NOT NULL,
	CONSTRAINT "task_scopes_portal_id_kind_scope_id_pk" PRIMARY KEY("portal_id","kind","scope_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"portal_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"priority" "task_priority" DEFAULT 'normal' NOT NULL,
	"assignee_user_id" uuid,
	"assignee_team_id" uuid,
	"assignee_id" uuid GENERATED ALWAYS AS (coalesce(assignee_user_id, assignee_team_id)) STORED NOT NULL,
	"due_on" date,
	"repeat" "task_repeat",
	"repeat_anchor_on" date,
	"next_task_id" uuid,
	"subcontractor_id" uuid,
	"document_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"completed_at" timestamp(3) with time zone GENERATED ALWAYS AS (case when status = 'done' then closed_at end) STORED,
	"sort_key" bigint GENERATED ALWAYS AS (case when closed_at is null
  then (coalesce(due_on, date '2200-01-01') - date '1900-01-01') * 3
    + case priority when 'high' then 0 when 'normal' then 1 else 2 end
  else (extract(epoch from timestamptz '3000-01-01 00:00+00' - closed_at) * 1000)::bigint end) STORED NOT NULL,
	CONSTRAINT "tasks_portal_unique" UNIQUE("portal_id","id"),
	CONSTRAINT "tasks_one_assignee" CHECK (num_nonnulls("tasks"."assignee_user_id", "tasks"."assignee_team_id") = 1),
	CONSTRAINT "tasks_closed_at_matches_status" CHECK (("tasks"."status" in ('done', 'cancelled')) = ("tasks"."closed_at" is not null)),
	CONSTRAINT "tasks_repeat_has_due_date" CHECK ("tasks"."repeat" is null or "tasks"."due_on" is not null)
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"org_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "team_members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "teams_org_unique" UNIQUE("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_name" text NOT NULL,
	"trade" text,
	"photo_key" uuid,
	"card_id" uuid,
	"card_changed_at" timestamp(3) with time zone NOT NULL,
	"withdrawn_card_ids" uuid[] DEFAULT '{}' NOT NULL,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "workers_company_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_auth_id_identities_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_parent_id_messages_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_key_files_file_key_fk" FOREIGN KEY ("attachment_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_task_fk" FOREIGN KEY ("portal_id","task_id") REFERENCES "public"."tasks"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_document_fk" FOREIGN KEY ("portal_id","document_id") REFERENCES "public"."documents"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_fk" FOREIGN KEY ("org_id","author_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_runs" ADD CONSTRAINT "daily_runs_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrective_actions" ADD CONSTRAINT "corrective_actions_completed_by_users_id_fk" FOREIGN KEY ("completed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrective_actions" ADD CONSTRAINT "corrective_actions_verified_by_users_id_fk" FOREIGN KEY ("verified_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrective_actions" ADD CONSTRAINT "corrective_actions_task_fk" FOREIGN KEY ("portal_id","task_id") REFERENCES "public"."tasks"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrective_actions" ADD CONSTRAINT "corrective_actions_inspection_fk" FOREIGN KEY ("portal_id","inspection_id") REFERENCES "public"."inspections"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrective_actions" ADD CONSTRAINT "corrective_actions_hazard_fk" FOREIGN KEY ("portal_id","hazard_id") REFERENCES "public"."hazards"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_confirmations" ADD CONSTRAINT "document_confirmations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_confirmations" ADD CONSTRAINT "document_confirmations_version_fk" FOREIGN KEY ("doc_id","version") REFERENCES "public"."document_versions"("doc_id","version") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_pages" ADD CONSTRAINT "document_pages_document_fk" FOREIGN KEY ("portal_id","doc_id") REFERENCES "public"."documents"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_read_requests" ADD CONSTRAINT "document_read_requests_doc_id_documents_id_fk" FOREIGN KEY ("doc_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_read_requests" ADD CONSTRAINT "document_read_requests_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_read_requests" ADD CONSTRAINT "document_read_requests_team_fk" FOREIGN KEY ("org_id","team_id") REFERENCES "public"."teams"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_doc_id_documents_id_fk" FOREIGN KEY ("doc_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_file_key_files_file_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_thumbnail_key_files_file_key_fk" FOREIGN KEY ("thumbnail_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_subcontractor_fk" FOREIGN KEY ("portal_id","subcontractor_id") REFERENCES "public"."subcontractors"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_checks" ADD CONSTRAINT "gate_checks_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_checks" ADD CONSTRAINT "gate_checks_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_checks" ADD CONSTRAINT "gate_checks_checked_by_users_id_fk" FOREIGN KEY ("checked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_photo_key_files_file_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_reported_by_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_committed_by_users_id_fk" FOREIGN KEY ("committed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filed_reports" ADD CONSTRAINT "filed_reports_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filed_reports" ADD CONSTRAINT "filed_reports_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_photos" ADD CONSTRAINT "inspection_photos_file_key_files_file_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_photos" ADD CONSTRAINT "inspection_photos_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_finished_by_users_id_fk" FOREIGN KEY ("finished_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_template_fk" FOREIGN KEY ("template_id","template_version") REFERENCES "public"."template_versions"("template_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_subcontractor_fk" FOREIGN KEY ("portal_id","subcontractor_id") REFERENCES "public"."subcontractors"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_versions" ADD CONSTRAINT "template_versions_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_addresses" ADD CONSTRAINT "invite_addresses_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_subcontractor_fk" FOREIGN KEY ("portal_id","subcontractor_id") REFERENCES "public"."subcontractors"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_members" ADD CONSTRAINT "portal_members_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_members" ADD CONSTRAINT "portal_members_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_members" ADD CONSTRAINT "portal_members_subcontractor_fk" FOREIGN KEY ("portal_id","subcontractor_id") REFERENCES "public"."subcontractors"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_opt_outs" ADD CONSTRAINT "notification_opt_outs_auth_id_identities_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_id_identities_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."identities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portals" ADD CONSTRAINT "portals_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_evidence_file_key_files_file_key_fk" FOREIGN KEY ("evidence_file_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_company_fk" FOREIGN KEY ("org_id","company_id") REFERENCES "public"."companies"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_type_fk" FOREIGN KEY ("org_id","type_id") REFERENCES "public"."qualification_types"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_worker_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_evidence_fk" FOREIGN KEY ("evidence_doc_id","evidence_version") REFERENCES "public"."document_versions"("doc_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualification_types" ADD CONSTRAINT "qualification_types_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chasing_portals" ADD CONSTRAINT "chasing_portals_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewal_requests" ADD CONSTRAINT "renewal_requests_subcontractor_id_subcontractors_id_fk" FOREIGN KEY ("subcontractor_id") REFERENCES "public"."subcontractors"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewal_requests" ADD CONSTRAINT "renewal_requests_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontractor_tallies" ADD CONSTRAINT "subcontractor_tallies_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontractors" ADD CONSTRAINT "subcontractors_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontractors" ADD CONSTRAINT "subcontractors_company_fk" FOREIGN KEY ("org_id","company_id") REFERENCES "public"."companies"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_photos" ADD CONSTRAINT "task_photos_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_photos" ADD CONSTRAINT "task_photos_file_key_files_file_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_photos" ADD CONSTRAINT "task_photos_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_scopes" ADD CONSTRAINT "task_scopes_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_next_task_id_tasks_id_fk" FOREIGN KEY ("next_task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_portal_fk" FOREIGN KEY ("org_id","portal_id") REFERENCES "public"."portals"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_user_fk" FOREIGN KEY ("org_id","assignee_user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_team_fk" FOREIGN KEY ("org_id","assignee_team_id") REFERENCES "public"."teams"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_team_fk" FOREIGN KEY ("org_id","team_id") REFERENCES "public"."teams"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_photo_key_files_file_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."files"("file_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_company_fk" FOREIGN KEY ("org_id","company_id") REFERENCES "public"."companies"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_auth_id_index" ON "sessions" USING btree ("auth_id");--> statement-breakpoint
CREATE INDEX "audit_entries_org_id_resource_at_id_index" ON "audit_entries" USING btree ("org_id","resource","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_portal_index" ON "audit_entries" USING btree ("portal_id","resource","at","id") WHERE "audit_entries"."portal_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_company_index" ON "audit_entries" USING btree ("company_id") WHERE "audit_entries"."company_id" is not null;--> statement-breakpoint
CREATE INDEX "idempotency_receipts_created_at_index" ON "idempotency_receipts" USING brin ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "channels_name_unique" ON "channels" USING btree ("portal_id",lower("name"));--> statement-breakpoint
CREATE INDEX "messages_channel_id_revision_index" ON "messages" USING btree ("channel_id","revision");--> statement-breakpoint
CREATE INDEX "messages_thread_index" ON "messages" USING btree ("parent_id","position") WHERE "messages"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_attachment_index" ON "messages" USING btree ("attachment_key") WHERE "messages"."attachment_key" is not null;--> statement-breakpoint
CREATE INDEX "messages_author_index" ON "messages" USING btree ("channel_id","author_id","position") WHERE "messages"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "messages_deleted_index" ON "messages" USING btree ("channel_id","position") WHERE "messages"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_search_index" ON "messages" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "messages_created_at_id_index" ON "messages" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "comments_task_id_sequence_index" ON "comments" USING btree ("task_id","sequence");--> statement-breakpoint
CREATE INDEX "comments_document_id_sequence_index" ON "comments" USING btree ("document_id","sequence");--> statement-breakpoint
CREATE INDEX "corrective_actions_unverified_index" ON "corrective_actions" USING btree ("portal_id") WHERE "corrective_actions"."verified_at" is null;--> statement-breakpoint
CREATE INDEX "corrective_actions_inspection_id_index" ON "corrective_actions" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "corrective_actions_hazard_id_index" ON "corrective_actions" USING btree ("hazard_id");--> statement-breakpoint
CREATE INDEX "document_pages_words_index" ON "document_pages" USING gin ("words","portal_id") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "document_read_requests_user_id_index" ON "document_read_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "document_read_requests_team_id_index" ON "document_read_requests" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "document_versions_file_key_index" ON "document_versions" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "document_versions_thumbnail_key_index" ON "document_versions" USING btree ("thumbnail_key");--> statement-breakpoint
CREATE INDEX "documents_recent_index" ON "documents" USING btree ("portal_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_folder_index" ON "documents" USING btree ("portal_id","folder","updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_subcontractor_index" ON "documents" USING btree ("subcontractor_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_search_index" ON "documents" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "documents_bin_index" ON "documents" USING btree ("portal_id","deleted_at","id") WHERE "documents"."deleted_at" is not null and "documents"."purged_at" is null;--> statement-breakpoint
CREATE INDEX "documents_without_file_index" ON "documents" USING btree ("updated_at") WHERE "documents"."current_version" = 0;--> statement-breakpoint
CREATE INDEX "files_unattached_index" ON "files" USING btree ("uploaded_at") WHERE not "files"."is_attached";--> statement-breakpoint
CREATE INDEX "gate_checks_list_index" ON "gate_checks" USING btree ("portal_id","checked_at","id");--> statement-breakpoint
CREATE INDEX "gate_checks_outcome_index" ON "gate_checks" USING btree ("portal_id","outcome","checked_at","id");--> statement-breakpoint
CREATE INDEX "gate_checks_search_index" ON "gate_checks" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "hazards_recent_index" ON "hazards" USING btree ("portal_id","reported_at","id");--> statement-breakpoint
CREATE INDEX "hazards_state_index" ON "hazards" USING btree ("portal_id","state","reported_at","id");--> statement-breakpoint
CREATE INDEX "hazards_reporter_index" ON "hazards" USING btree ("reported_by","reported_at","id");--> statement-breakpoint
CREATE INDEX "hazards_photo_key_index" ON "hazards" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "imports_updated_at_index" ON "imports" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "inspections_recent_index" ON "inspections" USING btree ("portal_id","finished_at","id");--> statement-breakpoint
CREATE INDEX "inspections_subcontractor_index" ON "inspections" USING btree ("subcontractor_id","finished_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "templates_name_unique" ON "templates" USING btree ("org_id","name_key") WHERE "templates"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "invite_addresses_email_index" ON "invite_addresses" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "portal_members_user_id_index" ON "portal_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","created_at","id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_digest_index" ON "notifications" USING btree ("created_at") WHERE "notifications"."read_at" is null and "notifications"."digest_id" is null;--> statement-breakpoint
CREATE INDEX "notifications_target_id_index" ON "notifications" USING btree ("target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_unique" ON "notifications" USING btree ("user_id","deduplication_key") WHERE "notifications"."deduplication_key" is not null;--> statement-breakpoint
CREATE INDEX "users_org_id_org_role_index" ON "users" USING btree ("org_id","org_role");--> statement-breakpoint
CREATE INDEX "qualifications_company_id_id_index" ON "qualifications" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "qualifications_type_id_index" ON "qualifications" USING btree ("type_id");--> statement-breakpoint
CREATE INDEX "qualifications_worker_index" ON "qualifications" USING btree ("worker_id","company_id") WHERE "qualifications"."worker_id" is not null;--> statement-breakpoint
CREATE INDEX "qualifications_evidence_version_index" ON "qualifications" USING btree ("evidence_doc_id","evidence_version") WHERE "qualifications"."evidence_doc_id" is not null;--> statement-breakpoint
CREATE INDEX "qualifications_evidence_file_index" ON "qualifications" USING btree ("evidence_file_key") WHERE "qualifications"."evidence_file_key" is not null;--> statement-breakpoint
CREATE INDEX "qualifications_review_queue_index" ON "qualifications" USING btree ("org_id","created_at","id") WHERE "qualifications"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "renewal_requests_subcontractor_id_created_at_id_index" ON "renewal_requests" USING btree ("subcontractor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "companies_search_index" ON "companies" USING gin ("search_name" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "subcontractors_company_id_index" ON "subcontractors" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "subcontractors_list_index" ON "subcontractors" USING btree ("portal_id","compliance_status","sort_name","id");--> statement-breakpoint
CREATE INDEX "subcontractors_org_id_next_change_on_index" ON "subcontractors" USING btree ("org_id","next_change_on");--> statement-breakpoint
CREATE INDEX "subcontractors_expiring_index" ON "subcontractors" USING btree ("org_id","first_expiry_on","sort_name","id") WHERE "subcontractors"."first_expiry_on" is not null;--> statement-breakpoint
CREATE INDEX "task_events_task_id_id_index" ON "task_events" USING btree ("task_id","id");--> statement-breakpoint
CREATE INDEX "task_photos_file_key_index" ON "task_photos" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "tasks_portal_order_index" ON "tasks" USING btree ("org_id","portal_id","sort_key","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_assignee_order_index" ON "tasks" USING btree ("assignee_id","portal_id","sort_key","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_subcontractor_order_index" ON "tasks" USING btree ("subcontractor_id","portal_id","sort_key","created_at","id") WHERE "tasks"."subcontractor_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_document_index" ON "tasks" USING btree ("document_id") WHERE "tasks"."document_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_search_index" ON "tasks" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "team_members_user_id_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "teams_name_unique" ON "teams" USING btree ("org_id","name_key") WHERE "teams"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "workers_name_unique" ON "workers" USING btree ("company_id","name_key") WHERE "workers"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "workers_company_list_index" ON "workers" USING btree ("company_id","search_name","id");--> statement-breakpoint
CREATE INDEX "workers_organization_list_index" ON "workers" USING btree ("org_id","search_name","id");--> statement-breakpoint
CREATE INDEX "workers_photo_index" ON "workers" USING btree ("photo_key") WHERE "workers"."photo_key" is not null;--> statement-breakpoint
CREATE VIEW "public"."effective_roles" AS (
  select p.id as portal_id, u.id as user_id, 'manager'::portal_role as role,
    null::uuid as subcontractor_id, null::uuid as company_id, p.modules, p.archived
  from users u
  join portals p on p.org_id = u.org_id
  where u.org_role = 'admin' and u.removed_at is null
  union all
  select p.id, u.id, m.role, m.subcontractor_id,
    (select s.company_id from subcontractors s where s.id = m.subcontractor_id), p.modules, p.archived
  from portal_members m
  join users u on u.id = m.user_id
  join portals p on p.id = m.portal_id
  where u.org_role = 'member' and u.removed_at is null and not p.archived
);