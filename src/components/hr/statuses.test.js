import { getDayStatus } from './statuses';

const NOW = '2027-01-08T04:00:00Z';
const SHIFT = { clockIn: '2027-01-07T03:00:00Z', clockOut: '2027-01-07T11:00:00Z', onSite: 'yes' };

test.each([
    [{ receivedLateAt: null }, 'On site'],
    [{ receivedLateAt: NOW }, 'Sent late'],
    [{ receivedLateAt: NOW, clockOut: null }, 'No clock-out'],
])('a day whose shift has %j shows "%s"', (fields, expectedLabel) => {
    const day = { status: 'present', shifts: [{ ...SHIFT, ...fields }] };

    expect(getDayStatus(day, NOW).label).toBe(expectedLabel);
});
