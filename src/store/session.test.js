import sql from 'sql-template-tag';

import { createCustomer, createPostedEntry } from '../../test/support/accounting';
import {
    createTestMember,
    createTestOrganization,
    TEST_PASSWORD,
} from '../../test/support/clients';
import {
    createStoreFixture,
    FAST_RETRIES,
    listCustomerNames,
    NO_RETRIES,
} from '../../test/support/storeFixture';
import { setUpTestApi } from '../../test/support/testApi';
import { waitUntil } from '../../test/support/waitUntil';
import { ignoreRequestError } from '../services/RequestError';
import { loadListPage } from './reads.thunks';
import { signInWithPassword, signOutUser } from './session.thunks';
import { resumeSync } from './sync.thunks';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const signInUser = (tablet, { user }) =>
    tablet.dispatch(signInWithPassword({ email: user.email, password: TEST_PASSWORD }));

const restartWithExpiredToken = async (tablet) => {
    const { keychain } = tablet.device;
    await keychain.writeTokens({ ...(await keychain.readTokens()), sessionToken: 'expired' });
    await tablet.restartStore();
};

const readStoredText = async ({ device }) => {
    const storage = await device.storage.openStorage();
    return storage.getAllKeys().map(storage.getItem).join();
};

const countSessions = async ({ user }) =>
    (await api.database.queryRows(sql`SELECT id FROM sessions WHERE user_id = ${user.id}`)).length;

describe('401', () => {
    test('one refresh serves every request in flight', async () => {
        const tablet = await createStoreFixture(admin);
        await restartWithExpiredToken(tablet);

        await Promise.all(
            ['customers', 'invoices', 'journal'].map((name) =>
                tablet.dispatch(loadListPage(name, {})),
            ),
        );

        expect(tablet.link.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
    });

    test.each([
        ['whose response is lost', { kind: 'drop_response' }],
        ['that times out', { kind: 'delay', delayMs: 600_000 }],
        ['that gets status 500', { kind: 'status', status: 500 }],
    ])('a refresh %s signs no one out', async (description, fault) => {
        const tablet = await createStoreFixture(admin, FAST_RETRIES);
        tablet.device.config.requestTimeoutMs = 1000;
        tablet.link.addFault({ ...fault, pathPrefix: '/auth/refresh', count: 1 });
        await restartWithExpiredToken(tablet);

        await tablet.addCustomer('Padma');
        await tablet.waitUntilSent();

        expect(await listCustomerNames(admin)).toEqual(['Padma']);
    });

    test('a refused refresh returns to sign-in', async () => {
        const tablet = await createStoreFixture(admin);
        await admin.post('/auth/logout');

        await tablet.dispatch(resumeSync());

        expect(tablet.getState().session).toMatchObject({
            user: null,
            expiredEmail: admin.user.email,
        });
    });

    test('a write queued before the session ended is sent after the next sign-in', async () => {
        const tablet = await createStoreFixture(admin, NO_RETRIES);
        const otherAdmin = await createTestMember(admin, { role: 'admin' });
        tablet.link.disconnect();
        await tablet.addCustomer('Padma');
        await admin.post('/auth/logout');
        tablet.link.clearFaults();
        await tablet.dispatch(resumeSync());

        await signInUser(tablet, admin);
        await tablet.waitUntilSent();

        expect(await listCustomerNames(otherAdmin)).toEqual(['Padma']);
    });
});

describe('a shared tablet', () => {
    test('signing out removes the records from storage', async () => {
        await createCustomer(admin, { name: 'Padma' });
        const tablet = await createStoreFixture(admin);
        expect(await readStoredText(tablet)).toContain('Padma');

        await tablet.dispatch(signOutUser());

        expect(await readStoredText(tablet)).not.toContain('Padma');
    });

    test('one user’s write is not sent with another’s token', async () => {
        const otherAdmin = await createTestMember(admin, { role: 'admin' });
        const tablet = await createStoreFixture(admin, NO_RETRIES);
        tablet.link.addFault({
            kind: 'drop_request',
            pathPrefix: '/customers',
            method: 'POST',
            count: 1,
        });
        await tablet.addCustomer('Padma');
        await tablet.dispatch(signOutUser());

        await signInUser(tablet, otherAdmin);
        await tablet.dispatch(resumeSync());

        expect(await listCustomerNames(otherAdmin)).toEqual([]);
    });

    test.each([
        ['a role change', (path) => admin.patch(path, { role: 'sales' })],
        ['a removal', (path) => admin.delete(path)],
    ])(
        'the first request after %s clears the journal from storage',
        async (description, changeMembership) => {
            await createPostedEntry(admin, { memo: 'Confidential' });
            const accountant = await createTestMember(admin, { role: 'accountant' });
            const tablet = await createStoreFixture(accountant);
            await tablet.dispatch(loadListPage('journal', {}));
            await changeMembership(`/memberships/${accountant.membership.id}`);

            await tablet.dispatch(loadListPage('customers', {})).catch(ignoreRequestError);

            expect(await readStoredText(tablet)).not.toContain('Confidential');
        },
    );
});

const waitUntilRevoked = ({ device }) =>
    waitUntil(async () => (await device.keychain.readSignedOutTokens()).length === 0);

test('signing in again revokes the device’s previous session', async () => {
    const tablet = await createStoreFixture(admin);

    await signInUser(tablet, admin);
    await waitUntilRevoked(tablet);

    expect((await admin.get('/me')).status).toBe(401);
});

describe('signing out', () => {
    test('revokes the session', async () => {
        const tablet = await createStoreFixture(admin);

        await tablet.dispatch(signOutUser());
        await waitUntilRevoked(tablet);

        expect(await countSessions(admin)).toBe(0);
    });

    test('while offline revokes the session on reconnect, also after a restart', async () => {
        const tablet = await createStoreFixture(admin);
        tablet.link.disconnect();
        await tablet.dispatch(signOutUser());
        await waitUntil(() => tablet.link.requests.some(({ path }) => path === '/auth/logout'));
        await tablet.restartStore();

        tablet.link.reconnect();
        await waitUntilRevoked(tablet);

        expect(await countSessions(admin)).toBe(0);
    });
});

test.each([
    ['an ended session', (member) => member.post('/auth/logout')],
    [
        'a role change',
        ({ membership }) => admin.patch(`/memberships/${membership.id}`, { role: 'sales' }),
    ],
    ['a removal', ({ membership }) => admin.delete(`/memberships/${membership.id}`)],
])('%s deletes exported and downloaded files', async (description, endAccess) => {
    const member = await createTestMember(admin, { role: 'hr' });
    const tablet = await createStoreFixture(member);
    await tablet.device.files.writeCacheFile('Employees.csv', 'name,salary');
    await endAccess(member);

    await tablet.dispatch(resumeSync());

    expect(tablet.device.files.blobsByUri.size).toBe(0);
});
