CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`earned_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cycles` (
	`id` text PRIMARY KEY NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`excluded` integer NOT NULL,
	`length_confirmed` integer NOT NULL,
	`logged_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `day_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`flow` text,
	`mood` text,
	`symptoms` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `day_entries_date_unique` ON `day_entries` (`date`);--> statement-breakpoint
CREATE TABLE `habit_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`habit_id` text NOT NULL,
	`step_id` text NOT NULL,
	`date` text NOT NULL,
	`done` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `habit_checks_habit_date_index` ON `habit_checks` (`habit_id`,`date`,`step_id`,`done`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`emoji` text NOT NULL,
	`color` text NOT NULL,
	`reminder_time` text,
	`created_at` text NOT NULL,
	`schedules` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`time_zone` text NOT NULL,
	`typical_cycle_length` integer,
	`paused_since` text,
	`pause_reason` text,
	`past_pauses` text NOT NULL,
	`disclaimer_version` integer NOT NULL,
	`disclaimer_accepted_at` text,
	`week_start` integer,
	`hide_fertile_days` integer NOT NULL,
	`late_notice_enabled` integer NOT NULL,
	`period_reminder_days` integer,
	`notification_details_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`mutation_id` text NOT NULL,
	`status` text NOT NULL,
	`rejection_code` text,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE INDEX `record_versions_status_index` ON `record_versions` (`status`);