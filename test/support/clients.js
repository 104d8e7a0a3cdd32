// HTTP clients for test users. Each method resolves to a supertest response.
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

import { MAX_DATE } from '@firmstead/domain/limits';
import { omitUndefined } from '@firmstead/domain/objects';
import { hashPassword } from '../../server/src/modules/auth/secrets.js';
import { startSession } from '../../server/src/modules/auth/sessions.service.js';
import {
    findOrInsertUser,
    updatePasswordHash,
    updateUserName,
} from '../../server/src/modules/auth/users.repository.js';

export const TEST_PASSWORD = randomUUID();

const passwordHashPromise = hashPassword(TEST_PASSWORD);

export const generateEmail = () => `${randomUUID()}@example.com`;

export const createClient = (api, { tokens, user, organization, membership } = {}) => {
    const headers = omitUndefined({
        Authorization: tokens && `Bearer ${tokens.sessionToken}`,
        'X-Org-Id': organization?.id,
    });
    const buildRequest = (method, path) => supertest(api.url)[method](path).set(headers);
    return {
        api,
        tokens,
        user,
        organization,
        membership,
        get: (path, query = {}) => buildRequest('get', path).query(query),
        post: (path, body) => buildRequest('post', path).send(body),
        patch: (path, body) => buildRequest('patch', path).send(body),
        delete: (path) => buildRequest('delete', path),
    };
};

/** Returns the body of a request that a test needs to succeed. */
export const readBody = async (request) => {
    const response = await request;
    if (!response.ok) {
        throw new Error(`${request.method} ${request.url}: ${response.status} ${response.text}`);
    }
    return response.body;
};

export const listItems = async (client, path, query) =>
    (await readBody(client.get(path, query))).items;

/** Returns the status and error code of a response, as "422 leave_overlap" or "200". */
export const describeOutcome = ({ status, body }) =>
    [status, body.error?.code].filter(Boolean).join(' ');

/** Returns a client for a new user, whose session outlasts any time that a test sets. */
export const createTestUser = async (
    api,
    { name = 'Nadia Rahman', email = generateEmail() } = {},
) => {
    const baseContext = { database: api.database, now: new Date(MAX_DATE) };
    const context = { ...baseContext, user: await findOrInsertUser(baseContext, email) };
    await updateUserName(context, { name });
    const user = await updatePasswordHash(context, await passwordHashPromise);
    const { sessionToken, refreshToken } = await startSession(context, user, {
        emailVerifiedAt: null,
    });
    return createClient(api, { tokens: { sessionToken, refreshToken }, user });
};

/** Returns a client for the admin of a new organization. */
export const createTestOrganization = async (api, fields) => {
    const owner = await createTestUser(api);
    const organization = await readBody(
        owner.post('/organizations', {
            name: 'Meghna Builders',
            industry: 'construction',
            currency: 'BDT',
            country: 'BD',
            timeZone: 'Asia/Dhaka',
            ...fields,
        }),
    );
    const memberships = await readBody(owner.get('/me/memberships'));
    return createClient(api, { ...owner, organization, membership: memberships.items[0] });
};

/** Returns a client for a new member of `admin`'s organization. */
export const createTestMember = async (admin, { role, employeeId, name }) => {
    const invitee = await createTestUser(admin.api, { name });
    const invitation = await readBody(
        admin.post('/memberships', { email: invitee.user.email, role, employeeId }),
    );
    const membership = await readBody(invitee.post(`/memberships/${invitation.id}/accept`));
    return createClient(admin.api, { ...invitee, organization: admin.organization, membership });
};

export const createTestEmployee = (admin, fields) =>
    readBody(admin.post('/employees', { name: 'Arif Hasan', hireDate: '2020-01-01', ...fields }));
