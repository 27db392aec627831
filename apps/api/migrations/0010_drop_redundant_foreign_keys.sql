ALTER TABLE "qualifications" DROP CONSTRAINT "qualifications_submitted_by_users_id_fk";
--> statement-breakpoint
ALTER TABLE "qualifications" DROP CONSTRAINT "qualifications_reviewed_by_users_id_fk";
--> statement-breakpoint
ALTER TABLE "companies" DROP CONSTRAINT "companies_org_id_organizations_id_fk";
