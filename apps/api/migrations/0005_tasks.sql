-- Drizzle cannot declare SET NULL for one column of a composite key.
ALTER TABLE tasks
  ADD CONSTRAINT tasks_subcontractor_fk FOREIGN KEY (portal_id, subcontractor_id)
    REFERENCES subcontractors (portal_id, id) ON DELETE SET NULL (subcontractor_id),
  ADD CONSTRAINT tasks_document_fk FOREIGN KEY (portal_id, document_id)
    REFERENCES documents (portal_id, id) ON DELETE SET NULL (document_id);--> statement-breakpoint

-- Adds the open rows of changed_tasks to task_scopes, multiplied by the trigger's argument (1 or -1).
CREATE FUNCTION update_task_scopes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO task_scopes (portal_id, kind, scope_id, open_count)
  SELECT task.portal_id, scope.kind, scope.id,
    TG_ARGV[0]::int * count(*) FILTER (WHERE task.closed_at IS NULL)
  FROM changed_tasks task
  CROSS JOIN LATERAL (VALUES
    ('portal', task.portal_id),
    ('assignee', task.assignee_id),
    ('subcontractor', task.subcontractor_id)
  ) AS scope (kind, id)
  WHERE scope.id IS NOT NULL
  GROUP BY task.portal_id, scope.kind, scope.id
  -- Every writer locks the portal's row first, so writers cannot deadlock on the other rows.
  ORDER BY task.portal_id, scope.kind <> 'portal'
  ON CONFLICT (portal_id, kind, scope_id)
    DO UPDATE SET open_count = task_scopes.open_count + excluded.open_count;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER tasks_add_inserted AFTER INSERT ON tasks REFERENCING NEW TABLE AS changed_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_scopes('1');--> statement-breakpoint
CREATE TRIGGER tasks_add_updated AFTER UPDATE ON tasks REFERENCING NEW TABLE AS changed_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_scopes('1');--> statement-breakpoint
CREATE TRIGGER tasks_subtract_updated AFTER UPDATE ON tasks REFERENCING OLD TABLE AS changed_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_scopes('-1');--> statement-breakpoint
CREATE TRIGGER tasks_subtract_deleted AFTER DELETE ON tasks REFERENCING OLD TABLE AS changed_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION update_task_scopes('-1');
