import { calculateExpectedValue, evaluateGoals, reevaluateGoal } from './goalProgress.js';

const HALF_TIME = '2027-01-11';

const buildGoal = (fields) => ({
    id: 'goal',
    direction: 'increase',
    startDate: '2027-01-01',
    due: '2027-01-21',
    ...fields,
});

test.each([
    [100, 'done'],
    [50, 'on_track'],
    [35, 'at_risk'],
    [34, 'off_track'],
])('at half time, %i of 100 is %s', (current, expectedStatus) => {
    const [goal] = evaluateGoals([buildGoal({ target: 100, current })], HALF_TIME);

    expect(goal.status).toBe(expectedStatus);
});

test('a decrease from 4 to 0 that is now at 1 has progress 0.75', () => {
    const goals = [buildGoal({ direction: 'decrease', baseline: 4, target: 0, current: 1 })];

    expect(evaluateGoals(goals, HALF_TIME)[0].progress).toBe(0.75);
});

test('an objective without a target averages its key results, each capped at 100%', () => {
    const goals = [
        buildGoal({ id: 'objective', target: null }),
        buildGoal({ id: 'first', parentId: 'objective', target: 10, current: 30 }),
        buildGoal({ id: 'second', parentId: 'objective', target: 10, current: 2 }),
    ];

    expect(evaluateGoals(goals, HALF_TIME)[0].progress).toBe(0.6);
});

test('an objective with a target ignores its key results', () => {
    const goals = [
        buildGoal({ id: 'objective', target: 10, current: 1 }),
        buildGoal({ id: 'keyResult', parentId: 'objective', target: 10, current: 10 }),
    ];

    expect(evaluateGoals(goals, HALF_TIME)[0].progress).toBe(0.1);
});

test('key results at 1/3 and 2/3 put their objective on track at half time', () => {
    const goals = [
        buildGoal({ id: 'objective', target: null }),
        buildGoal({ id: 'first', parentId: 'objective', target: 3, current: 1 }),
        buildGoal({ id: 'second', parentId: 'objective', target: 3, current: 2 }),
    ];

    expect(evaluateGoals(goals, HALF_TIME)[0].status).toBe('on_track');
});

test.each([
    ['2026-12-25', 0],
    ['2027-01-06', 0.25],
    ['2027-02-01', 1],
])('on %s the elapsed share is %d', (today, expectedShare) => {
    const [goal] = evaluateGoals([buildGoal({ target: 100, current: 0 })], today);

    expect(goal.elapsedShare).toBe(expectedShare);
});

test('objectives that are each other’s parent have progress 0', () => {
    const goals = [
        buildGoal({ id: 'first', parentId: 'second', target: null }),
        buildGoal({ id: 'second', parentId: 'first', target: null }),
    ];

    expect(evaluateGoals(goals, HALF_TIME).map(({ progress }) => progress)).toEqual([0, 0]);
});

test('a goal whose target equals its baseline has progress 0', () => {
    const goals = [buildGoal({ direction: 'decrease', baseline: 4, target: 4, current: 1 })];

    expect(evaluateGoals(goals, HALF_TIME)[0].progress).toBe(0);
});

test('reevaluateGoal derives an objective’s later status without its key results', () => {
    const goals = [
        buildGoal({ id: 'objective', target: null }),
        buildGoal({ id: 'keyResult', parentId: 'objective', target: 100, current: 35 }),
    ];
    const [objective] = evaluateGoals(goals, '2027-01-02');

    expect(reevaluateGoal(objective, HALF_TIME).status).toBe('at_risk');
});

test('a decrease from 40 to 20 is expected to be at 30 at half time', () => {
    const goals = [buildGoal({ direction: 'decrease', baseline: 40, target: 20, current: 40 })];

    expect(calculateExpectedValue(evaluateGoals(goals, HALF_TIME)[0])).toBe(30);
});
