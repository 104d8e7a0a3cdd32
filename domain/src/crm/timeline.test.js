import { buildTimeline } from './timeline.js';

const TIME_ZONE = 'Asia/Dhaka';

const getEventIds = (recordsByResource) =>
    buildTimeline(recordsByResource, TIME_ZONE).map(({ id }) => id);

test('orders records by their own date, not by when they were entered', () => {
    const createdAt = '2027-01-08T06:00:00.000Z';

    const eventIds = getEventIds({
        interactions: [{ id: 'call', at: '2027-01-03T06:00:00.000Z', createdAt }],
        deals: [{ id: 'deal', stageChangedAt: '2027-01-01T06:00:00.000Z' }],
        invoices: [{ id: 'invoice', issueDate: '2027-01-02', createdAt }],
        payments: [{ id: 'payment', date: '2027-01-04', createdAt }],
    });

    expect(eventIds).toEqual(['payment', 'call', 'invoice', 'deal']);
});

test('orders the events of one day by time', () => {
    const eventIds = getEventIds({
        invoices: [{ id: 'draft', issueDate: null, createdAt: '2027-01-08T04:00:00.000Z' }],
        interactions: [{ id: 'call', at: '2027-01-08T05:00:00.000Z' }],
    });

    expect(eventIds).toEqual(['call', 'draft']);
});

test("dates an interaction in the organization's time zone", () => {
    const interactions = [{ id: 'call', at: '2026-12-31T19:00:00.000Z' }];

    expect(buildTimeline({ interactions }, TIME_ZONE)[0].date).toBe('2027-01-01');
});
