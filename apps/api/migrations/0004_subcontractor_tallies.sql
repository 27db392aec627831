-- Statement-level, so that a bulk change writes each tally once. Writers hold the organization's
-- compliance lock, so the order in which tally rows are locked cannot cause a deadlock.
CREATE FUNCTION update_subcontractor_tallies() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  multiplier integer := TG_ARGV[0];
BEGIN
  INSERT INTO subcontractor_tallies AS tally
    (portal_id, compliance_status, cleared, subcontractor_count, expiring_count)
  SELECT portal_id, compliance_status, cleared, multiplier * count(*), multiplier * sum(expiring_count)
  FROM changed_rows
  GROUP BY portal_id, compliance_status, cleared
  ON CONFLICT (portal_id, compliance_status, cleared) DO UPDATE SET
    subcontractor_count = tally.subcontractor_count + excluded.subcontractor_count,
    expiring_count = tally.expiring_count + excluded.expiring_count;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER subcontractors_tally_insert AFTER INSERT ON subcontractors
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_subcontractor_tallies('1');--> statement-breakpoint
CREATE TRIGGER subcontractors_tally_update_new AFTER UPDATE ON subcontractors
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_subcontractor_tallies('1');--> statement-breakpoint
CREATE TRIGGER subcontractors_tally_update_old AFTER UPDATE ON subcontractors
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_subcontractor_tallies('-1');--> statement-breakpoint
CREATE TRIGGER subcontractors_tally_delete AFTER DELETE ON subcontractors
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_subcontractor_tallies('-1');
