-- One row per completed import, so that the same file is recognized later.
CREATE TABLE imports (
    org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    id uuid NOT NULL,
    resource text NOT NULL,
    file_name text NOT NULL,
    -- The SHA-256 hash of the file's content.
    file_hash bytea NOT NULL,
    imported_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);
