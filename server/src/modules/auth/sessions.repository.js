import sql from 'sql-template-tag';

import { prepareStatement } from '../../database/prepareStatement.js';
import { buildInsertValues } from '../../database/sqlFragments.js';
import { USER_COLUMNS } from './users.repository.js';

export const insertSession = (context, session) =>
    context.database.queryRows(sql`INSERT INTO sessions ${buildInsertValues([session])}`);

export const insertTokenPair = (context, tokenPair) =>
    context.database.queryRows(sql`INSERT INTO token_pairs ${buildInsertValues([tokenPair])}`);

export const findSessionUser = (context, sessionTokenHash, allowsExpiredToken) =>
    context.database.queryRow(
        prepareStatement(sql`
        SELECT ${USER_COLUMNS}, sessions.id AS session_id, sessions.email_verified_at
        FROM token_pairs
        JOIN sessions ON sessions.id = token_pairs.session_id
        JOIN users ON users.id = sessions.user_id
        WHERE session_token_hash = ${sessionTokenHash} AND sessions.expires_at > ${context.now}
            AND (session_token_expires_at > ${context.now} OR ${allowsExpiredToken})`),
    );

export const lockSessionByRefreshToken = (context, refreshTokenHash) =>
    context.database.queryRow(sql`
        SELECT ${USER_COLUMNS}, sessions.id AS session_id, sessions.last_refreshed_pair_id,
            token_pairs.id AS pair_id, token_pairs.predecessor_id
        FROM token_pairs
        JOIN sessions ON sessions.id = token_pairs.session_id
        JOIN users ON users.id = sessions.user_id
        WHERE refresh_token_hash = ${refreshTokenHash} AND sessions.expires_at > ${context.now}
        FOR NO KEY UPDATE OF sessions`);

export const updateRefreshedSession = (context, { sessionId, pairId, expiresAt }) =>
    context.database.queryRows(sql`
        UPDATE sessions
        SET last_refreshed_pair_id = ${pairId}, expires_at = least(${expiresAt}, max_expires_at)
        WHERE id = ${sessionId}`);

export const clearEmailVerification = (context) =>
    context.database.queryRows(
        sql`UPDATE sessions SET email_verified_at = NULL WHERE id = ${context.session.id}`,
    );

export const deleteSession = (context, sessionId) =>
    context.database.queryRows(sql`DELETE FROM sessions WHERE id = ${sessionId}`);

export const deleteOtherSessions = (context) =>
    context.database.queryRows(sql`
        DELETE FROM sessions WHERE user_id = ${context.user.id} AND id <> ${context.session.id}`);

export const deleteExpiredSessions = (context) =>
    context.database.queryRows(sql`DELETE FROM sessions WHERE expires_at <= ${context.now}`);

export const deleteTokenPairsExpiredBefore = (context, timestamp) =>
    context.database.queryRows(
        sql`DELETE FROM token_pairs WHERE session_token_expires_at < ${timestamp}`,
    );
