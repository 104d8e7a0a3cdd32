CREATE TABLE goals (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    parent_id uuid,
    title text NOT NULL,
    owner_id uuid,
    direction text NOT NULL CHECK (direction IN ('increase', 'decrease')),
    baseline numeric(15, 4),
    target numeric(15, 4),
    current numeric(15, 4) NOT NULL,
    unit text,
    start_date date NOT NULL,
    due date NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, parent_id) REFERENCES goals,
    FOREIGN KEY (org_id, owner_id) REFERENCES employees,
    CHECK (due >= start_date),
    -- Progress divides by target, or by baseline - target.
    CHECK (
        target IS NULL
        OR (direction = 'increase' AND target > 0)
        OR (direction = 'decrease' AND baseline IS NOT NULL AND baseline > target)
    )
);
CREATE INDEX ON goals (org_id, due, id);
CREATE INDEX ON goals (parent_id, org_id);
CREATE INDEX ON goals (owner_id, org_id);

CREATE TABLE strategies (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    goal_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, goal_id) REFERENCES goals ON DELETE CASCADE
);
CREATE INDEX ON strategies (goal_id, org_id);
CREATE INDEX ON strategies (org_id, created_at, id);
