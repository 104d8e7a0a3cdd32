CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Matches foldText in domain/src/text.js. The ICU collation makes lower() independent of the
-- database's locale.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    RETURN lower(regexp_replace(normalize(coalesce(value, ''), NFD), '[\u0300-\u036f]', '', 'g')
        COLLATE "und-x-icu");
END $$;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text,
    password_hash text,
    created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    code_hash bytea PRIMARY KEY,
    email text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The token pair whose refresh token was used last.
    last_refreshed_pair_id uuid,
    -- Set when the session began with a sign-in code.
    email_verified_at timestamptz,
    -- Each refresh extends expires_at, up to max_expires_at.
    expires_at timestamptz NOT NULL,
    max_expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE token_pairs (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    predecessor_id uuid,
    session_token_hash bytea NOT NULL UNIQUE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    session_token_expires_at timestamptz NOT NULL
);
CREATE INDEX ON token_pairs (session_id);

-- The columns are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

-- user_id has no foreign key: the request that deletes an account also stores its key.
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    org_id uuid,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    -- The role and linked employee for which response_body was built.
    access_scope text,
    response_body json,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
