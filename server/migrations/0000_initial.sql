CREATE TABLE `alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`link_type` text NOT NULL,
	`link_id` text,
	`deduplication_key` text,
	`read_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `alerts_user` ON `alerts` (`user_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `alerts_unread` ON `alerts` (`user_id`,`created_at`,`id`) WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX `alerts_deduplication` ON `alerts` (`user_id`,`deduplication_key`) WHERE deduplication_key is not null;--> statement-breakpoint
CREATE TABLE `audit_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`actor_id` text,
	`entity_id` text NOT NULL,
	`action` text NOT NULL,
	`old_values` text NOT NULL,
	`new_values` text NOT NULL,
	`reason` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`actor_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `audit_events_entity` ON `audit_events` (`entity_id`);--> statement-breakpoint
CREATE TABLE `unavailable_periods` (
	`org_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`weekday` integer NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	PRIMARY KEY(`worker_id`, `weekday`, `start_time`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "unavailable_periods_weekday" CHECK("unavailable_periods"."weekday" between 1 and 7),
	CONSTRAINT "unavailable_periods_times" CHECK("unavailable_periods"."end_time" > "unavailable_periods"."start_time")
);
--> statement-breakpoint
CREATE TABLE `assignments` (
	`org_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`client_id` text NOT NULL,
	`created_at` text NOT NULL,
	`ended_at` text,
	PRIMARY KEY(`worker_id`, `client_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `assignments_client` ON `assignments` (`client_id`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`preferred_name` text NOT NULL,
	`search_name` text NOT NULL,
	`legal_name` text DEFAULT '' NOT NULL,
	`ndis_number` text DEFAULT '' NOT NULL,
	`dob` text NOT NULL,
	`address` text NOT NULL,
	`suburb` text DEFAULT '' NOT NULL,
	`lat` real,
	`lng` real,
	`support_needs` text DEFAULT '' NOT NULL,
	`communication` text DEFAULT '' NOT NULL,
	`medical_alerts` text DEFAULT '' NOT NULL,
	`emergency_contact` text DEFAULT '' NOT NULL,
	`goals` text DEFAULT '' NOT NULL,
	`photo_url` text,
	`active` integer DEFAULT true NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "clients_coordinates" CHECK(("clients"."lat" is null) = ("clients"."lng" is null))
);
--> statement-breakpoint
CREATE INDEX `clients_name` ON `clients` (`org_id`,`search_name`,`id`);--> statement-breakpoint
CREATE TABLE `clock_correction_requests` (
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`shift_id`, `worker_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `clock_events` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`recorded_by_id` text NOT NULL,
	`kind` text NOT NULL,
	`at` text NOT NULL,
	`device_at` text NOT NULL,
	`lat` real,
	`lng` real,
	`accuracy_m` real,
	`distance_m` real,
	`outside_reason` text,
	`flags` text NOT NULL,
	`client_temp_id` text,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "clock_events_kind_value" CHECK("clock_events"."kind" in ('in', 'out')),
	CONSTRAINT "clock_events_coordinates" CHECK(("clock_events"."lat" is null) = ("clock_events"."lng" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clock_events_shift` ON `clock_events` (`shift_id`,`worker_id`,`kind`,`recorded_by_id`);--> statement-breakpoint
CREATE TABLE `credentials` (
	`org_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`type` text NOT NULL,
	`number` text NOT NULL,
	`expiry_date` text NOT NULL,
	`alerted_stage` text,
	PRIMARY KEY(`worker_id`, `type`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "credentials_type_value" CHECK("credentials"."type" in ('worker_screening', 'first_aid', 'cpr', 'working_with_children', 'driver_licence'))
);
--> statement-breakpoint
CREATE INDEX `credentials_expiry` ON `credentials` (`org_id`,`expiry_date`);--> statement-breakpoint
CREATE TABLE `idempotent_writes` (
	`org_id` text NOT NULL,
	`user_id` text NOT NULL,
	`operation` text NOT NULL,
	`client_temp_id` text NOT NULL,
	`response` text NOT NULL,
	PRIMARY KEY(`user_id`, `operation`, `client_temp_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `incident_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`incident_id` text NOT NULL,
	`author_id` text NOT NULL,
	`kind` text NOT NULL,
	`comment` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`incident_id`) REFERENCES `incidents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "incident_entries_kind_value" CHECK("incident_entries"."kind" in ('review_started', 'follow_up', 'closed'))
);
--> statement-breakpoint
CREATE INDEX `incident_entries_incident` ON `incident_entries` (`incident_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `incident_notifications` (
	`org_id` text NOT NULL,
	`incident_id` text NOT NULL,
	`kind` text NOT NULL,
	`due_at` text NOT NULL,
	`notified_at` text,
	`reference` text,
	`recorded_by_id` text,
	PRIMARY KEY(`incident_id`, `kind`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`incident_id`) REFERENCES `incidents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "incident_notifications_kind_value" CHECK("incident_notifications"."kind" in ('immediate', 'five_day'))
);
--> statement-breakpoint
CREATE TABLE `incidents` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`reporter_id` text NOT NULL,
	`client_id` text,
	`shift_id` text,
	`occurred_at` text NOT NULL,
	`location` text NOT NULL,
	`category` text NOT NULL,
	`severity` text NOT NULL,
	`description` text NOT NULL,
	`action_taken` text NOT NULL,
	`witnesses` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
	`reportable_category` text,
	`aware_at` text,
	`caused_harm` integer DEFAULT false NOT NULL,
	`next_notification_due_at` text,
	`client_temp_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reporter_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "incidents_reportable_awareness" CHECK(("incidents"."reportable_category" is null) = ("incidents"."aware_at" is null)),
	CONSTRAINT "incidents_category_value" CHECK("incidents"."category" in ('injury', 'behaviour', 'medication', 'property', 'abuse_or_neglect', 'other')),
	CONSTRAINT "incidents_severity_value" CHECK("incidents"."severity" in ('low', 'medium', 'high', 'critical')),
	CONSTRAINT "incidents_status_value" CHECK("incidents"."status" in ('submitted', 'under_review', 'closed'))
);
--> statement-breakpoint
CREATE INDEX `incidents_organization` ON `incidents` (`org_id`,`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `incidents_queue` ON `incidents` (`org_id`,`status`,`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `incidents_open` ON `incidents` (`org_id`,`occurred_at`,`id`) WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX `incidents_reporter` ON `incidents` (`org_id`,`reporter_id`,`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `incidents_client` ON `incidents` (`client_id`,`occurred_at`,`id`);--> statement-breakpoint
CREATE INDEX `incidents_notification_due` ON `incidents` (`org_id`,`next_notification_due_at`,`id`) WHERE next_notification_due_at is not null;--> statement-breakpoint
CREATE TABLE `leave_applications` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`type` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`partial_day` integer DEFAULT false NOT NULL,
	`hours` real,
	`reason` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
	`reviewer_id` text,
	`reviewer_comment` text,
	`reviewed_at` text,
	`reopened_shift_ids` text DEFAULT '[]' NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reviewer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "leave_type_value" CHECK("leave_applications"."type" in ('annual', 'personal', 'unpaid', 'other')),
	CONSTRAINT "leave_status_value" CHECK("leave_applications"."status" in ('pending', 'approved', 'rejected', 'withdrawn')),
	CONSTRAINT "leave_dates" CHECK("leave_applications"."end_date" >= "leave_applications"."start_date")
);
--> statement-breakpoint
CREATE INDEX `leave_queue` ON `leave_applications` (`org_id`,`status`,`end_date`,`id`,`start_date`);--> statement-breakpoint
CREATE INDEX `leave_worker` ON `leave_applications` (`worker_id`,`end_date`,`id`);--> statement-breakpoint
CREATE INDEX `leave_organization` ON `leave_applications` (`org_id`,`end_date`,`id`);--> statement-breakpoint
CREATE INDEX `leave_decisions` ON `leave_applications` (`org_id`,`reviewed_at`,`id`) WHERE reviewed_at is not null;--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`client_id` text NOT NULL,
	`author_id` text NOT NULL,
	`body` text NOT NULL,
	`flags` text NOT NULL,
	`client_temp_id` text NOT NULL,
	`created_at` text NOT NULL,
	`received_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `notes_shift` ON `notes` (`shift_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `notes_client` ON `notes` (`client_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `organizations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`time_zone` text NOT NULL,
	`clock_radius_m` integer DEFAULT 300 NOT NULL,
	`on_call_phone` text,
	`created_at` text NOT NULL,
	CONSTRAINT "organizations_clock_radius" CHECK("organizations"."clock_radius_m" > 0)
);
--> statement-breakpoint
CREATE TABLE `exported_timesheets` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`export_id` text NOT NULL,
	`timesheet_id` text NOT NULL,
	`pay_values` text NOT NULL,
	`hours` real NOT NULL,
	`km` real NOT NULL,
	`mark` text,
	`previous_hours` real,
	`previous_km` real,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`export_id`) REFERENCES `payroll_exports`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`timesheet_id`) REFERENCES `timesheets`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `exported_timesheets_timesheet` ON `exported_timesheets` (`timesheet_id`);--> statement-breakpoint
CREATE INDEX `exported_timesheets_marked` ON `exported_timesheets` (`export_id`) WHERE mark is not null;--> statement-breakpoint
CREATE TABLE `payroll_exports` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`exported_by_id` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`timesheet_count` integer DEFAULT 0 NOT NULL,
	`hours` real DEFAULT 0 NOT NULL,
	`km` real DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	`completed_at` text,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`exported_by_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payroll_exports_organization` ON `payroll_exports` (`org_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`uploader_id` text NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`uploader_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "photos_parent_type_value" CHECK("photos"."parent_type" in ('note', 'incident', 'client'))
);
--> statement-breakpoint
CREATE INDEX `photos_parent` ON `photos` (`parent_id`,`id`);--> statement-breakpoint
CREATE TABLE `queued_emails` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`recipient` text NOT NULL,
	`subject` text NOT NULL,
	`body` text NOT NULL,
	`is_urgent` integer DEFAULT false NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `queued_emails_due` ON `queued_emails` (`next_attempt_at`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`client_id` text NOT NULL,
	`author_id` text NOT NULL,
	`tasks_done` text DEFAULT '[]' NOT NULL,
	`mood` integer,
	`meals_fluids` text DEFAULT '' NOT NULL,
	`medication_given` integer,
	`medication_detail` text DEFAULT '' NOT NULL,
	`summary` text DEFAULT '' NOT NULL,
	`handover` text DEFAULT '' NOT NULL,
	`wake_ups` text DEFAULT '[]' NOT NULL,
	`status` text NOT NULL,
	`updated_at` text NOT NULL,
	`submitted_at` text,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "reports_status_value" CHECK("reports"."status" in ('draft', 'submitted')),
	CONSTRAINT "reports_mood" CHECK("reports"."mood" between 1 and 5)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_shiftId_unique` ON `reports` (`shift_id`);--> statement-breakpoint
CREATE INDEX `reports_client` ON `reports` (`client_id`,`submitted_at`,`id`);--> statement-breakpoint
CREATE INDEX `reports_handover` ON `reports` (`client_id`,`submitted_at`,`id`) WHERE submitted_at is not null and handover <> '';--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` text NOT NULL,
	`last_used_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`code_hash` text NOT NULL,
	`failed_attempt_count` integer DEFAULT 0 NOT NULL,
	`used_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_email` ON `sign_in_codes` (`email`,`created_at`);--> statement-breakpoint
CREATE TABLE `shift_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`message` text,
	`status` text NOT NULL,
	`reviewer_id` text,
	`reviewer_comment` text,
	`reviewed_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reviewer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "shift_requests_status_value" CHECK("shift_requests"."status" in ('pending', 'approved', 'rejected', 'withdrawn'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `shift_requests_pending` ON `shift_requests` (`shift_id`,`worker_id`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `shift_requests_shift` ON `shift_requests` (`shift_id`);--> statement-breakpoint
CREATE INDEX `shift_requests_queue` ON `shift_requests` (`org_id`,`status`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `shift_requests_worker` ON `shift_requests` (`worker_id`,`status`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `shift_requests_worker_history` ON `shift_requests` (`worker_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `shift_requests_decided` ON `shift_requests` (`org_id`,`reviewed_at`,`id`) WHERE status <> 'pending';--> statement-breakpoint
CREATE TABLE `shift_series` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`client_id` text NOT NULL,
	`worker_id` text,
	`start_date` text NOT NULL,
	`end_date` text,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`sleepover_start_time` text,
	`sleepover_end_time` text,
	`weekdays` text NOT NULL,
	`interval_weeks` integer NOT NULL,
	`tasks` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`generated_through_date` text NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `shift_series_generation` ON `shift_series` (`org_id`,`generated_through_date`) WHERE end_date is null or end_date > generated_through_date;--> statement-breakpoint
CREATE INDEX `shift_series_worker` ON `shift_series` (`org_id`,`worker_id`);--> statement-breakpoint
CREATE INDEX `shift_series_client` ON `shift_series` (`org_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `former_shift_workers` (
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`worker_id` text NOT NULL,
	PRIMARY KEY(`shift_id`, `worker_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`client_id` text NOT NULL,
	`worker_id` text,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`tasks` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`sleepover_start` text,
	`sleepover_end` text,
	`series_id` text,
	`series_date` text,
	`is_detached` integer DEFAULT false NOT NULL,
	`clock_in_at` text,
	`clock_out_at` text,
	`timesheet_submitted_at` text,
	`cancelled_at` text,
	`cancelled_by_id` text,
	`cancel_reason` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`series_id`) REFERENCES `shift_series`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`cancelled_by_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "shifts_status_value" CHECK("shifts"."status" in ('open', 'requested', 'assigned', 'in_progress', 'completed', 'cancelled')),
	CONSTRAINT "shifts_times" CHECK("shifts"."end" > "shifts"."start"),
	CONSTRAINT "shifts_worker_matches_status" CHECK("shifts"."status" = 'cancelled' or ("shifts"."worker_id" is null) = ("shifts"."status" in ('open', 'requested')))
);
--> statement-breakpoint
CREATE INDEX `shifts_organization` ON `shifts` (`org_id`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `shifts_worker` ON `shifts` (`worker_id`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `shifts_client` ON `shifts` (`client_id`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `shifts_status` ON `shifts` (`org_id`,`status`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `shifts_unfilled` ON `shifts` (`org_id`,`start`,`id`) WHERE status in ('open', 'requested');--> statement-breakpoint
CREATE INDEX `shifts_completed_by_client` ON `shifts` (`client_id`,`worker_id`,`org_id`) WHERE status = 'completed';--> statement-breakpoint
CREATE INDEX `shifts_clocked_in` ON `shifts` (`org_id`,`worker_id`) WHERE clock_in_at is not null and clock_out_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX `shifts_series_occurrence` ON `shifts` (`series_id`,`series_date`) WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX `shifts_timesheet_due` ON `shifts` (`org_id`,`worker_id`,`start`,`id`) WHERE clock_out_at is not null and timesheet_submitted_at is null;--> statement-breakpoint
CREATE TABLE `sso_attempts` (
	`state_hash` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`nonce` text NOT NULL,
	`provider_code_verifier` text NOT NULL,
	`app_code_challenge` text NOT NULL,
	`redirect_uri` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sso_codes` (
	`code_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`issuer` text NOT NULL,
	`subject` text NOT NULL,
	`app_code_challenge` text NOT NULL,
	`requires_email_code` integer NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sso_connections` (
	`org_id` text PRIMARY KEY NOT NULL,
	`issuer` text NOT NULL,
	`email_domain` text NOT NULL,
	`client_id` text NOT NULL,
	`client_secret` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sso_connections_emailDomain_unique` ON `sso_connections` (`email_domain`);--> statement-breakpoint
CREATE TABLE `timesheets` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`shift_start` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`break_min` integer NOT NULL,
	`km` real NOT NULL,
	`adjustment_reason` text,
	`worked_min` integer NOT NULL,
	`hours` real NOT NULL,
	`sleepover_min` integer DEFAULT 0 NOT NULL,
	`wake_up_min` integer DEFAULT 0 NOT NULL,
	`status` text NOT NULL,
	`reviewer_id` text,
	`reviewer_comment` text,
	`reviewed_at` text,
	`submitted_at` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reviewer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "timesheets_status_value" CHECK("timesheets"."status" in ('draft', 'submitted', 'approved')),
	CONSTRAINT "timesheets_times" CHECK("timesheets"."end" > "timesheets"."start"),
	CONSTRAINT "timesheets_km" CHECK("timesheets"."km" between 0 and 1000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `timesheets_shiftId_unique` ON `timesheets` (`shift_id`);--> statement-breakpoint
CREATE INDEX `timesheets_queue` ON `timesheets` (`org_id`,`status`,`shift_start`,`id`);--> statement-breakpoint
CREATE INDEX `timesheets_worker` ON `timesheets` (`org_id`,`worker_id`,`status`,`shift_start`,`shift_id`);--> statement-breakpoint
CREATE INDEX `timesheets_reviewed` ON `timesheets` (`org_id`,`reviewed_at`,`id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`auth_issuer` text,
	`auth_subject` text,
	`name` text NOT NULL,
	`search_name` text NOT NULL,
	`email` text NOT NULL,
	`phone` text,
	`payroll_id` text,
	`role` text NOT NULL,
	`active` integer DEFAULT true NOT NULL,
	`email_roster_changes` integer DEFAULT true NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "users_role_value" CHECK("users"."role" in ('worker', 'coordinator'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email` ON `users` (`email`,`org_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_sso_identity` ON `users` (`auth_issuer`,`auth_subject`,`org_id`);--> statement-breakpoint
CREATE INDEX `users_name` ON `users` (`org_id`,`search_name`,`id`);--> statement-breakpoint
CREATE INDEX `users_role` ON `users` (`org_id`,`role`,`active`);