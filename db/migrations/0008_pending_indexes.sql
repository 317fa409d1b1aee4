CREATE INDEX `attachments_by_upload_state` ON `attachments` (`is_uploaded`);--> statement-breakpoint
CREATE INDEX `sync_queue_rejected` ON `sync_queue` (`sequence`) WHERE rejection is not null;