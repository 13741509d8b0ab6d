CREATE TABLE `device_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`server_epoch` text,
	`trial_cursor` text DEFAULT '' NOT NULL,
	`members` text DEFAULT '[]' NOT NULL,
	`last_success_at_ms` integer,
	`sample_counter` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`base_revision` integer NOT NULL,
	`recorder_id` text NOT NULL,
	`trial_id` text NOT NULL,
	`plot_ids` text NOT NULL,
	`kind` text NOT NULL,
	`form_values` text NOT NULL,
	`media_ids` text NOT NULL,
	`is_awaiting_camera` integer NOT NULL,
	`updated_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entry_plots` (
	`plot_id` text NOT NULL,
	`entry_id` text NOT NULL,
	PRIMARY KEY(`plot_id`, `entry_id`)
);
--> statement-breakpoint
CREATE TABLE `layouts` (
	`trial_id` text PRIMARY KEY NOT NULL,
	`plots` text NOT NULL,
	`coordinates` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`bytes` integer NOT NULL,
	`remote_key` text,
	`upload_state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queue` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`trial_id` text NOT NULL,
	`failure_count` integer NOT NULL,
	`failure` text
);
--> statement-breakpoint
CREATE TABLE `recorders` (
	`member_id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`pin_hash` text NOT NULL,
	`pin_salt` text NOT NULL,
	`failed_attempts` integer NOT NULL,
	`locked_until_ms` integer,
	`is_holder` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`revision` integer NOT NULL,
	`revised_at` text NOT NULL,
	`trial_id` text NOT NULL,
	`kind` text NOT NULL,
	`trait_id` text,
	`sample_code` text,
	`upload_state` text,
	`summary` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `revisions_identity` ON `revisions` (`entry_id`,`revision`,`revised_at`);--> statement-breakpoint
CREATE INDEX `revisions_summary` ON `revisions` (`trial_id`,`kind`,`trait_id`,`summary`);--> statement-breakpoint
CREATE INDEX `revisions_sample_code` ON `revisions` (`sample_code`) WHERE sample_code is not null;--> statement-breakpoint
CREATE INDEX `revisions_local` ON `revisions` (`entry_id`,`upload_state`) WHERE upload_state is not null;--> statement-breakpoint
CREATE TABLE `sample_statuses` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trials` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_cursor` text DEFAULT '' NOT NULL,
	`trial` text NOT NULL,
	`traits` text NOT NULL
);
