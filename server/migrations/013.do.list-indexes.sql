CREATE INDEX ON audit_events USING gin (search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 128);

CREATE INDEX ON employees (org_id, (fold_text(job_title) COLLATE "C"), id);
CREATE INDEX ON employees (org_id, (fold_text(department) COLLATE "C"), id);
CREATE INDEX ON employees (org_id, hire_date, id);
CREATE INDEX ON leave_requests (type_id, org_id);
CREATE INDEX ON candidates (org_id, (fold_text(name) COLLATE "C"), id);
CREATE INDEX ON assignments (org_id, coalesce(due, 'infinity'), id);
CREATE INDEX ON assignments (org_id, due) WHERE completed_at IS NULL;

-- Home sums the value of the won deals that have no invoice.
DROP INDEX deals_org_id_stage_changed_at_id_idx1;
CREATE INDEX ON deals (org_id, stage_changed_at, id) INCLUDE (value, stage, has_invoice)
    WHERE stage = 'won' AND NOT has_invoice;
