import { randomUUID } from 'node:crypto';

import {
    createTestOrganization,
    describeOutcome,
    listItems,
    readBody,
} from '../../../../test/support/clients.js';
import { createGoal, HALF_TIME } from '../../../../test/support/epm.js';
import { createLinkedMember } from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    api.setNow(HALF_TIME);
    admin = await createTestOrganization(api);
});

describe('POST /goals', () => {
    test('needs only title and due, and starts today at 0', async () => {
        const goal = await readBody(admin.post('/goals', { title: 'Grow', due: '2027-06-30' }));

        expect(goal).toMatchObject({ startDate: '2027-01-11', current: 0, status: 'on_track' });
    });

    test('defaults startDate to a due date that has passed', async () => {
        const goal = await createGoal(admin, { startDate: undefined, due: '2026-12-31' });

        expect(goal).toMatchObject({ startDate: '2026-12-31', status: 'off_track' });
    });

    test('defaults current to the baseline of a decreasing goal', async () => {
        const goal = await createGoal(admin, { direction: 'decrease', baseline: 4, target: 0 });

        expect(goal).toMatchObject({ current: 4, progress: 0 });
    });

    test.each([
        ['target', { target: 0 }],
        ['target', { direction: 'decrease', baseline: 4, target: 4 }],
        ['baseline', { direction: 'decrease', target: 0 }],
        ['current', { current: 0.00001 }],
        ['due', { startDate: '2027-07-01' }],
        ['ownerId', { ownerId: randomUUID() }],
        ['parentId', { parentId: randomUUID() }],
    ])('returns a field error for an invalid %s (case %#)', async (fieldName, fields) => {
        const response = await admin.post('/goals', {
            title: 'Grow',
            due: '2027-06-30',
            ...fields,
        });

        expect(response.status).toBe(422);
        expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
    });
});

describe('PATCH /goals/:id', () => {
    test('returns the status of the new value', async () => {
        const goal = await createGoal(admin);

        const response = await admin.patch(`/goals/${goal.id}`, { current: 35 });

        expect(response.body.status).toBe('at_risk');
    });

    test('checks a change together with the stored fields', async () => {
        const goal = await createGoal(admin);

        const response = await admin.patch(`/goals/${goal.id}`, { direction: 'decrease' });

        expect(describeOutcome(response)).toBe('422 baseline_required');
    });

    test('rejects moving an objective under its own key result', async () => {
        const objective = await createGoal(admin);
        const keyResult = await createGoal(admin, { parentId: objective.id });

        const response = await admin.patch(`/goals/${objective.id}`, { parentId: keyResult.id });

        expect(describeOutcome(response)).toBe('422 parent_cycle');
    });
});

describe('GET /goals', () => {
    test('derives status from the date of the read', async () => {
        await createGoal(admin, { current: 50 });

        api.setNow('2027-01-12T00:01:00+06:00');

        expect(await listItems(admin, '/goals')).toMatchObject([{ status: 'at_risk' }]);
    });

    test('filters by status', async () => {
        await createGoal(admin, { current: 50 });
        const { id } = await createGoal(admin, { current: 34 });

        expect(await listItems(admin, '/goals', { status: 'off_track' })).toMatchObject([{ id }]);
    });

    test('searches the owner’s name', async () => {
        const { employee } = await createLinkedMember(admin, { name: 'José Costa' });
        await createGoal(admin);
        const { id } = await createGoal(admin, { ownerId: employee.id });

        expect(await listItems(admin, '/goals', { search: 'jose' })).toMatchObject([{ id }]);
    });
});

test('an objective’s progress includes the key results of a nested objective', async () => {
    const objective = await createGoal(admin, { target: null });
    const nestedObjective = await createGoal(admin, { parentId: objective.id, target: null });
    await createGoal(admin, { parentId: nestedObjective.id, current: 60 });

    expect((await admin.get(`/goals/${objective.id}`)).body.progress).toBe(0.6);
});

test('an objective with key results cannot be deleted', async () => {
    const objective = await createGoal(admin);
    await createGoal(admin, { parentId: objective.id });

    expect(describeOutcome(await admin.delete(`/goals/${objective.id}`))).toBe('422 record_in_use');
});

describe('an employee who owns an objective but not its key result', () => {
    let member;
    let objective;
    let keyResult;

    beforeEach(async () => {
        member = await createLinkedMember(admin);
        objective = await createGoal(admin, { ownerId: member.employee.id, target: null });
        keyResult = await createGoal(admin, { parentId: objective.id, current: 60 });
    });

    test('lists only the objective', async () => {
        expect(await listItems(member, '/goals')).toMatchObject([{ id: objective.id }]);
    });

    test('reads the progress that the key result gives it', async () => {
        expect((await member.get(`/goals/${objective.id}`)).body.progress).toBe(0.6);
    });

    test('gets 403 for the key result', async () => {
        expect((await member.get(`/goals/${keyResult.id}`)).status).toBe(403);
    });
});

describe('a strategy', () => {
    test('is stored with its formatting and without scripts', async () => {
        const { id: goalId } = await createGoal(admin);
        const text = '<p>Bid <b>early</b></p><script>alert(1)</script>';

        const strategy = await readBody(admin.post('/strategies', { goalId, text }));

        expect(strategy.text).toBe('<p>Bid <b>early</b></p>');
    });

    test('is deleted with its goal', async () => {
        const { id: goalId } = await createGoal(admin);
        await readBody(admin.post('/strategies', { goalId, text: 'Bid early' }));

        await admin.delete(`/goals/${goalId}`);

        expect(await listItems(admin, '/strategies')).toEqual([]);
    });
});
