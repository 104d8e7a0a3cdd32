import sql from 'sql-template-tag';
import { v7 as createId } from 'uuid';

export const USER_COLUMNS = sql`
    users.id, users.email, users.name, users.password_hash IS NOT NULL AS has_password`;

export const findUserWithPasswordHash = (context, email) =>
    context.database.queryRow(
        sql`SELECT ${USER_COLUMNS}, password_hash FROM users WHERE email = ${email}`,
    );

// DO UPDATE, unlike DO NOTHING, returns the existing row.
export const findOrInsertUser = (context, email) =>
    context.database.queryRow(sql`
        INSERT INTO users (id, email, created_at) VALUES (${createId()}, ${email}, ${context.now})
        ON CONFLICT (email) DO UPDATE SET name = users.name
        RETURNING ${USER_COLUMNS}`);

export const lockUser = (context) =>
    context.database.queryRow(
        sql`SELECT id FROM users WHERE id = ${context.user.id} FOR NO KEY UPDATE`,
    );

export const updateUserName = (context, { name }) =>
    context.database.queryRow(sql`
        UPDATE users SET name = ${name} WHERE id = ${context.user.id} RETURNING ${USER_COLUMNS}`);

export const updatePasswordHash = (context, passwordHash) =>
    context.database.queryRow(sql`
        UPDATE users SET password_hash = ${passwordHash} WHERE id = ${context.user.id}
        RETURNING ${USER_COLUMNS}`);

export const deleteUser = (context) =>
    context.database.queryRows(sql`
        WITH deleted_keys AS (DELETE FROM idempotency_keys WHERE user_id = ${context.user.id})
        DELETE FROM users WHERE id = ${context.user.id}`);
