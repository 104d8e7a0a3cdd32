CREATE TABLE openings (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    title text NOT NULL,
    department text,
    status text NOT NULL CHECK (status IN ('open', 'closed')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);

CREATE TABLE candidates (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    opening_id uuid NOT NULL,
    name text NOT NULL,
    email text,
    phone text,
    stage text NOT NULL
        CHECK (stage IN ('applied', 'screen', 'interview', 'offer', 'hired', 'rejected')),
    stage_changed_at timestamptz NOT NULL,
    rating smallint CHECK (rating BETWEEN 1 AND 5),
    attachment_id uuid,
    employee_id uuid,
    search_text text GENERATED ALWAYS AS (fold_text(name || E'\n' || coalesce(email, ''))) STORED,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, opening_id) REFERENCES openings,
    FOREIGN KEY (org_id, attachment_id) REFERENCES attachments,
    FOREIGN KEY (org_id, employee_id) REFERENCES employees,
    CHECK ((stage = 'hired') = (employee_id IS NOT NULL))
);
CREATE INDEX ON candidates (opening_id, org_id, stage);
CREATE INDEX ON candidates (org_id, stage, stage_changed_at, id);
CREATE INDEX ON candidates (org_id, stage_changed_at, id);
CREATE INDEX ON candidates USING gin (search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 128);

CREATE TABLE courses (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    title text NOT NULL,
    hours numeric(7, 2) CHECK (hours >= 0),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);

CREATE TABLE assignments (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    course_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    due date,
    completed_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, course_id) REFERENCES courses,
    FOREIGN KEY (org_id, employee_id) REFERENCES employees
);
CREATE INDEX ON assignments (org_id, created_at, id);
CREATE INDEX ON assignments (course_id, org_id) INCLUDE (due, completed_at);
CREATE INDEX ON assignments (employee_id, org_id);
