import sql from 'sql-template-tag';

export const insertSignInCode = (context, { codeHash, email, expiresAt }) =>
    context.database.queryRows(sql`
        INSERT INTO sign_in_codes (code_hash, email, expires_at)
        VALUES (${codeHash}, ${email}, ${expiresAt})`);

/** Deletes an unexpired code and returns its e-mail address, so that only one caller gets it. */
export const consumeSignInCode = async (context, codeHash) => {
    const row = await context.database.queryRow(sql`
        DELETE FROM sign_in_codes WHERE code_hash = ${codeHash} AND expires_at > ${context.now}
        RETURNING email`);
    return row?.email;
};

export const deleteExpiredSignInCodes = (context) =>
    context.database.queryRows(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${context.now}`);
