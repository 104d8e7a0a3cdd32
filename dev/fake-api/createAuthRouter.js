// Sign-in for the demo logins. Later handlers find the caller in `response.locals.membership`.
import { randomUUID } from 'node:crypto';
import express from 'express';

import { magicLinkSchema, passwordSignInSchema } from '@firmstead/domain/auth/credentials';
import { organizationResource } from '@firmstead/domain/organization/organizations';
import { parseInput } from '@firmstead/domain/validation';
import { HttpError } from '../../server/src/errors.js';
import { DEMO_LOGINS, DEMO_ORGANIZATION, DEMO_PASSWORD } from '../seed/demoLogins.js';

const createAccountsByEmail = () => {
    const organization = {
        ...organizationResource.defaults,
        ...DEMO_ORGANIZATION,
        id: randomUUID(),
        version: 1,
    };
    const buildAccount = ({ role, name, email }) => ({
        user: { id: randomUUID(), name, email, hasPassword: true },
        membership: {
            id: randomUUID(),
            orgId: organization.id,
            role,
            status: 'active',
            employeeId: null,
            organization,
        },
    });
    return new Map(DEMO_LOGINS.map((login) => [login.email, buildAccount(login)]));
};

export const createAuthRouter = (onSignInCode) => {
    const accountsByEmail = createAccountsByEmail();
    const accountsByCode = new Map();
    let sessions = [];

    const startSession = (account, fieldErrors) => {
        if (!account) {
            throw new HttpError(
                401,
                'invalid_credentials',
                'credentials match no account',
                fieldErrors,
            );
        }
        const tokens = { sessionToken: randomUUID(), refreshToken: randomUUID() };
        sessions.push({ ...tokens, account });
        return { ...tokens, user: account.user };
    };

    const router = express.Router();
    router.get('/health', (request, response) => response.json({ status: 'ok' }));
    router.post('/auth/login', (request, response) => {
        const { email, password } = parseInput(passwordSignInSchema, request.body);
        const account = password === DEMO_PASSWORD && accountsByEmail.get(email);
        response.json(startSession(account, { password: 'Use one of the test logins.' }));
    });
    router.post('/auth/magic', (request, response) => {
        const { email } = parseInput(magicLinkSchema, request.body);
        const code = randomUUID().slice(-12).toUpperCase();
        accountsByCode.set(code, accountsByEmail.get(email));
        onSignInCode(email, code);
        response.status(202).end();
    });
    router.post('/auth/verify', (request, response) => {
        const account = accountsByCode.get(request.body.code);
        accountsByCode.delete(request.body.code);
        response.json(startSession(account, { code: 'Use a code for one of the test logins.' }));
    });
    router.post('/auth/refresh', (request, response) => {
        const session = sessions.find(
            ({ refreshToken }) => refreshToken === request.body.refreshToken,
        );
        response.json(startSession(session?.account));
    });

    router.use((request, response, next) => {
        const session = sessions.find(
            ({ sessionToken }) => request.get('Authorization') === `Bearer ${sessionToken}`,
        );
        if (!session) {
            throw new HttpError(401, 'invalid_session', 'session token is missing or unknown');
        }
        response.locals.membership = session.account.membership;
        next();
    });
    router.post('/auth/logout', (request, response) => {
        sessions = sessions.filter(
            ({ account }) => account.membership !== response.locals.membership,
        );
        response.status(204).end();
    });
    router.get('/me/memberships', (request, response) =>
        response.json({ items: [response.locals.membership], nextCursor: null }),
    );
    return router;
};
