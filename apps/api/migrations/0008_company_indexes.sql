-- CASCADE drops the three foreign keys that use the constraint. They are added again below.
ALTER TABLE "companies" DROP CONSTRAINT "companies_org_unique" CASCADE;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_org_unique" UNIQUE("id","org_id");--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_company_fk" FOREIGN KEY ("org_id","company_id") REFERENCES "public"."companies"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontractors" ADD CONSTRAINT "subcontractors_company_fk" FOREIGN KEY ("org_id","company_id") REFERENCES "public"."companies"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_company_fk" FOREIGN KEY ("org_id","company_id") REFERENCES "public"."companies"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subcontractors" DROP CONSTRAINT "subcontractors_company_unique";--> statement-breakpoint
ALTER TABLE "subcontractors" ADD CONSTRAINT "subcontractors_company_unique" UNIQUE("company_id","portal_id");--> statement-breakpoint
DROP INDEX "subcontractors_company_id_index";
