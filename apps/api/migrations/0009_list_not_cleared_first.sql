DROP INDEX "subcontractors_list_index";--> statement-breakpoint
CREATE INDEX "subcontractors_list_index" ON "subcontractors" USING btree ("portal_id","cleared","compliance_status","sort_name","id");