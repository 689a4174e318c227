CREATE TABLE `analyses` (
	`sound_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`frame_hop_ms` integer NOT NULL,
	`features_path` text NOT NULL,
	`climax_ms` integer NOT NULL,
	`has_speech` integer NOT NULL,
	`requested_speaker_count` integer,
	`transcript_status` text NOT NULL,
	`search_text` text NOT NULL,
	`onsets_ms` text NOT NULL,
	`phrases` text NOT NULL,
	FOREIGN KEY (`sound_id`) REFERENCES `sounds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `export_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`sound_id` text NOT NULL,
	`aspect` text NOT NULL,
	`resolution` integer NOT NULL,
	`fps` integer NOT NULL,
	`trim_start_ms` integer NOT NULL,
	`trim_end_ms` integer NOT NULL,
	`subtitles` integer NOT NULL,
	`state` text NOT NULL,
	`progress` real NOT NULL,
	`output_path` text,
	`saved_to_photos` integer NOT NULL,
	`error_code` text,
	FOREIGN KEY (`sound_id`) REFERENCES `sounds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `export_jobs_sound` ON `export_jobs` (`sound_id`);--> statement-breakpoint
CREATE TABLE `segments` (
	`id` integer PRIMARY KEY NOT NULL,
	`sound_id` text NOT NULL,
	`speaker_index` integer NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	FOREIGN KEY (`sound_id`,`speaker_index`) REFERENCES `speakers`(`sound_id`,`index`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `segments_speaker` ON `segments` (`sound_id`,`speaker_index`);--> statement-breakpoint
CREATE TABLE `sounds` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`source` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`sample_rate` integer NOT NULL,
	`audio_path` text NOT NULL,
	`thumbnail_path` text,
	`thumbnail_key` text,
	`status` text NOT NULL,
	`error_code` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`example_revision` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `speakers` (
	`sound_id` text NOT NULL,
	`index` integer NOT NULL,
	`label` text,
	`color_index` integer NOT NULL,
	`range` real NOT NULL,
	`texture` real NOT NULL,
	`rhythm` real NOT NULL,
	`contour` real NOT NULL,
	`roughness` real NOT NULL,
	`archetype` text NOT NULL,
	`adjectives` text NOT NULL,
	`metaphor` text NOT NULL,
	`weight` text NOT NULL,
	`median_pitch_hz` real,
	PRIMARY KEY(`sound_id`, `index`),
	FOREIGN KEY (`sound_id`) REFERENCES `analyses`(`sound_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `transcript_lines` (
	`id` text NOT NULL,
	`sound_id` text NOT NULL,
	`speaker_index` integer NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`text` text NOT NULL,
	`is_text_edited` integer NOT NULL,
	`is_speaker_edited` integer NOT NULL,
	`speaker_anchor_ms` integer,
	`words` text NOT NULL,
	`embedding` text NOT NULL,
	PRIMARY KEY(`sound_id`, `id`),
	FOREIGN KEY (`sound_id`,`speaker_index`) REFERENCES `speakers`(`sound_id`,`index`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `unassigned_labels` (
	`sound_id` text PRIMARY KEY NOT NULL,
	`labels` text NOT NULL,
	FOREIGN KEY (`sound_id`) REFERENCES `sounds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `view_states` (
	`sound_id` text PRIMARY KEY NOT NULL,
	`visualization` text NOT NULL,
	`layer_sound_id` text,
	`palette_index` integer NOT NULL,
	`style` text NOT NULL,
	`grain` real NOT NULL,
	`bloom` real NOT NULL,
	`mappings` text NOT NULL,
	FOREIGN KEY (`sound_id`) REFERENCES `sounds`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`layer_sound_id`) REFERENCES `sounds`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `view_states_layer` ON `view_states` (`layer_sound_id`);