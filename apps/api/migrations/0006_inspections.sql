-- A finished inspection is a record: neither it nor the checklist that it answered can change.
CREATE TRIGGER template_versions_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON template_versions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();--> statement-breakpoint
CREATE TRIGGER inspections_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON inspections
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();--> statement-breakpoint
CREATE TRIGGER inspection_photos_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON inspection_photos
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
