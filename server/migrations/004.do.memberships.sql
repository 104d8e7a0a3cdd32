CREATE TABLE memberships (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL
        CHECK (role IN ('admin', 'hr', 'accountant', 'sales', 'talent', 'executive', 'employee')),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    employee_id uuid,
    invitation_sent_at timestamptz,
    invitation_expires_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    -- An invited user accepts by id, without naming the organization.
    UNIQUE (id),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees,
    CHECK (status <> 'active' OR user_id IS NOT NULL)
);
CREATE UNIQUE INDEX memberships_email_key ON memberships (email, org_id) WHERE status <> 'removed';
CREATE UNIQUE INDEX memberships_employee_id_key ON memberships (employee_id, org_id);
CREATE INDEX ON memberships (user_id, org_id);
