import { getDayStatus } from './statuses';

const NOW = '2027-01-08T04:00:00Z';
const ORGANIZATION = { siteLat: 23.8103, siteLng: 90.4125 };
const SHIFT = { clockIn: '2027-01-07T03:00:00Z', clockOut: '2027-01-07T11:00:00Z', onSite: 'yes' };

test.each([
    [{ receivedLateAt: null }, 'On site'],
    [{ onSite: 'unknown' }, 'Unknown'],
    [{ receivedLateAt: NOW }, 'Sent late'],
    [{ receivedLateAt: NOW, clockOut: null }, 'No clock-out'],
])('a day whose shift has %j shows "%s"', (fields, expectedLabel) => {
    const day = { status: 'present', shifts: [{ ...SHIFT, ...fields }] };

    expect(getDayStatus(day, NOW, ORGANIZATION).label).toBe(expectedLabel);
});

test('a day with an unknown onSite has no status in an organization without a site', () => {
    const day = { status: 'present', shifts: [{ ...SHIFT, onSite: 'unknown' }] };

    expect(getDayStatus(day, NOW, { siteLat: null, siteLng: null })).toBeUndefined();
});
