// One run: three tablets take random steps at the same time, then the faults stop and they sync.
// The seed fixes each random stream. The interleaving of real processes still varies between runs.
import { hasPermission } from '@firmstead/domain/permissions';
import { ignoreRequestError } from '../../src/services/RequestError';
import { loadAllPages } from '../../src/store/reads.thunks';
import { loadMemberships } from '../../src/store/requests.thunks';
import { selectMembership, selectUserId, setOrgId } from '../../src/store/session.slice';
import { signInWithPassword } from '../../src/store/session.thunks';
import { selectPendingWrites } from '../../src/store/writeQueue.slice';
import {
    createDraftEntry,
    createDraftInvoice,
    createIssuedInvoice,
    getAccountIds,
} from '../support/accounting';
import {
    createTestMember,
    createTestOrganization,
    readBody,
    TEST_PASSWORD,
} from '../support/clients';
import { createLinkedMember, requestLeave } from '../support/hr';
import { waitUntil } from '../support/waitUntil';
import { createSimulatedTablet } from './createSimulatedTablet';
import { SIMULATED_RESOURCES, STEPS } from './steps';

const STEPS_PER_TABLET = 12;

/** Three admins, and records to compete for: two drafts, an unpaid invoice and two leave requests. */
const createFixture = async (api) => {
    const owner = await createTestOrganization(api);
    const partner = await createTestMember(owner, { role: 'admin' });
    const manager = await createLinkedMember(owner, { role: 'admin', salary: 6_200_000 });
    const leaveType = await readBody(
        owner.post('/leave-types', { name: 'Study days', annualDays: 5 }),
    );
    await readBody(requestLeave(manager, leaveType, { start: '2027-02-01', end: '2027-02-03' }));
    await readBody(requestLeave(manager, leaveType, { start: '2027-02-08', end: '2027-02-10' }));
    const { customerId } = await createIssuedInvoice(owner, { total: 11000 });
    await createDraftInvoice(owner, { customerId });
    await createDraftEntry(owner);

    let lastNumber = 0;
    return {
        database: api.database,
        orgId: owner.organization.id,
        members: [owner, partner, manager],
        employee: manager.employee,
        leaveType,
        accountIds: await getAccountIds(owner),
        // Gives each write a value of its own, by which its effect is counted afterwards.
        takeUniqueNumber: () => ++lastNumber,
    };
};

const isSignedIn = (tablet) => Boolean(selectUserId(tablet.getState()));

// A refresh request that is repeated after its successor's use revokes the session, by design.
const signInAgain = async (tablet) => {
    const { user, organization } = tablet.member;
    tablet.setNetworkMode('reliable');
    await tablet.dispatch(signInWithPassword({ email: user.email, password: TEST_PASSWORD }));
    await tablet.dispatch(loadMemberships());
    tablet.dispatch(setOrgId(organization.id));
};

const loadReadableLists = (tablet) => {
    const membership = selectMembership(tablet.getState());
    const names = SIMULATED_RESOURCES.filter((name) => hasPermission(membership, `${name}.read`));
    return Promise.all(names.map((name) => tablet.dispatch(loadAllPages(name, {}))));
};

const openTablet = async (member, servers, seed) => {
    const tablet = await createSimulatedTablet(member, servers, seed);
    tablet.setNetworkMode('reliable');
    await loadReadableLists(tablet);
    return tablet;
};

const takeRandomSteps = async (tablet, fixture) => {
    for (let stepIndex = 0; stepIndex < STEPS_PER_TABLET; stepIndex += 1) {
        if (!isSignedIn(tablet)) {
            await signInAgain(tablet);
        }
        tablet.setNetworkMode('unreliable');
        await tablet.random.pickItem(STEPS)(tablet, fixture);
    }
};

/** The queue must empty through its own retries. */
const waitUntilQueueIsEmpty = async (tablet) => {
    await waitUntil(() => selectPendingWrites(tablet.getState()).length === 0);
    tablet.setNetworkMode('reliable');
    await tablet.drainNetwork();
    await tablet.dispatch(loadMemberships()).catch(ignoreRequestError);
    if (!isSignedIn(tablet)) {
        await signInAgain(tablet);
        await waitUntilQueueIsEmpty(tablet);
    }
};

const reloadTablet = async (tablet) => {
    await tablet.dispatch(loadMemberships());
    await loadReadableLists(tablet);
};

const closeTablet = async (tablet) => {
    tablet.killApp();
    await tablet.drainNetwork();
    await tablet.closeNetwork();
};

/** Resolves to the result of `inspectOutcome({ fixture, tablets })`. */
export const runSimulation = async ({ api, servers, seed }, inspectOutcome) => {
    const fixture = await createFixture(api);
    const tablets = await Promise.all(
        fixture.members.map((member, index) => openTablet(member, servers, `${seed} ${index}`)),
    );
    try {
        await Promise.all(tablets.map((tablet) => takeRandomSteps(tablet, fixture)));
        await Promise.all(tablets.map(waitUntilQueueIsEmpty));
        await Promise.all(tablets.map(reloadTablet));
        return await inspectOutcome({ fixture, tablets });
    } finally {
        await Promise.all(tablets.map(closeTablet));
    }
};
