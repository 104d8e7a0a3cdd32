import { evaluateGoals } from './goalProgress.js';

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
