import { calculateStageTotal } from './stages.js';

const LEAD = { stage: 'lead', value: 100 };
const PENDING_MOVE = {
    serverTotals: [{ stage: 'lead', count: 600, value: 60_000 }],
    confirmedRecords: [LEAD, LEAD],
    records: [LEAD, { ...LEAD, stage: 'won' }],
};

test("subtracts a pending move from the server's total of a partly stored stage", () => {
    expect(calculateStageTotal('lead', PENDING_MOVE)).toEqual({ count: 599, value: 59_900 });
});

test('adds a pending move to its target stage', () => {
    expect(calculateStageTotal('won', PENDING_MOVE)).toEqual({ count: 1, value: 100 });
});

test('sums the stored records when serverTotals is not loaded', () => {
    const sources = { ...PENDING_MOVE, serverTotals: undefined };

    expect(calculateStageTotal('lead', sources)).toEqual({ count: 1, value: 100 });
});
