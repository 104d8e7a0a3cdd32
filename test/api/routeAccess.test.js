import { randomUUID } from 'node:crypto';

import { startSession } from '../../server/src/modules/auth/sessions.service.js';
import { routes } from '../../server/src/routes.js';
import {
    createClient,
    createTestEmployee,
    createTestMember,
    createTestOrganization,
} from '../support/clients.js';
import { setUpTestApi } from '../support/testApi.js';
import { EVERYONE } from './expected-access/callers.js';
import { EXPECTED_ACCESS } from './expected-access/index.js';

const api = setUpTestApi();
const clients = {};

beforeAll(async () => {
    const admin = await createTestOrganization(api);
    const { organization } = admin;
    const employee = await createTestEmployee(admin);
    clients.admin = admin;
    for (const role of ['hr', 'accountant', 'sales', 'talent', 'executive']) {
        clients[role] = await createTestMember(admin, { role });
    }
    clients.employee = await createTestMember(admin, { role: 'employee', employeeId: employee.id });
    clients.removedMember = await createTestMember(admin, { role: 'admin' });
    await admin.delete(`/memberships/${clients.removedMember.membership.id}`);
    clients.otherAdmin = createClient(api, {
        ...(await createTestOrganization(api)),
        organization,
    });
    clients.anonymous = createClient(api, { organization });
});

// Each request has its own session, because one of the routes signs out.
const requestAccess = async ({ user, organization }, routeName) => {
    const context = { database: api.database, now: api.getNow() };
    const tokens = user && (await startSession(context, user, { emailVerifiedAt: null }));
    const [method, path] = routeName.split(' ');
    const client = createClient(api, { tokens, organization });
    const { status } = await client[method.toLowerCase()](path.replace(':id', randomUUID()));
    return status === 401 || status === 403 || status >= 500 ? status : 'allowed';
};

const getExpectedAccess = (caller, allowedCallers) => {
    if (allowedCallers.includes(caller)) {
        return 'allowed';
    }
    return caller === 'anonymous' ? 401 : 403;
};

test('every registered route has an expectation', () => {
    const routeNames = routes.map(({ method, path }) => `${method} ${path}`);

    expect(routeNames.sort()).toEqual(Object.keys(EXPECTED_ACCESS).sort());
});

test.each(Object.entries(EXPECTED_ACCESS))(
    '%s allows only %j',
    async (routeName, allowedCallers) => {
        const actual = await Promise.all(
            EVERYONE.map(async (caller) => [
                caller,
                await requestAccess(clients[caller], routeName),
            ]),
        );

        expect(actual).toEqual(
            EVERYONE.map((caller) => [caller, getExpectedAccess(caller, allowedCallers)]),
        );
    },
);
