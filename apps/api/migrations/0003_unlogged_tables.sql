-- These rows are short-lived and written on hot paths, so they skip the write-ahead log.
ALTER TABLE rate_limit_counters SET UNLOGGED;--> statement-breakpoint
ALTER TABLE socket_io_attachments SET UNLOGGED;
