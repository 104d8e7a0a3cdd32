import { screen, waitFor } from '@testing-library/react-native';

import { readSharedFile } from '../../../test/support/attachments';
import { createTestEmployee, listItems } from '../../../test/support/clients';
import { createApprovedLeave, createShift, setUpHrFixture } from '../../../test/support/hr';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pickDateOrTime,
    pressButtons,
    pressTab,
} from '../../../test/support/testApp';

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

test('the week grid shows leave and absence', async () => {
    await createApprovedLeave(fixture, { start: '2027-01-05', end: '2027-01-05' });
    await launchApp(fixture.admin);

    await pressButtons('HR', 'Attendance');

    expect(
        await screen.findByLabelText('Arif Hasan, Tuesday 5 January, On leave'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Arif Hasan, Wednesday 6 January, Not in')).toBeOnTheScreen();
});

test('a search does not re-render a row that still matches', async () => {
    await createTestEmployee(fixture.admin, { name: 'Maya Noor' });
    await launchApp(fixture.admin);
    await pressButtons('HR', 'Attendance');
    const getCell = () => screen.findByLabelText('Arif Hasan, Monday 4 January, Not in');
    const { props: previousProps } = await getCell();

    await fillFields({ 'Search employees': 'Arif' });

    await waitFor(() => expect(screen.queryByText('Maya Noor')).toBeNull());
    expect((await getCell()).props).toBe(previousProps);
});

test('a missed clock-out is corrected to the next morning, with a reason', async () => {
    await createShift(fixture.member, { clockIn: '2027-01-06T22:00:00+06:00' });
    await launchApp(fixture.admin);

    await pressButtons('HR', 'Attendance');
    await pressTab('No clock-out');
    await pressButtons(/Clocked in on 6 Jan/);
    await pickDateOrTime('End', '06:00');
    await fillFields({ Reason: 'Phone was flat' });
    await pressButtons('Save');

    await screen.findByText('Shift saved');
    expect(await listItems(fixture.admin, '/attendance')).toMatchObject([
        { clockOut: '2027-01-07T00:00:00.000Z', correctionReason: 'Phone was flat' },
    ]);
});

test('a shift is added from an empty day of the grid', async () => {
    await launchApp(fixture.admin);

    await pressButtons('HR', 'Attendance', /Monday 4 January/);
    await screen.findByText('No shift recorded');
    await pressButtons('Add shift', 'Save');

    await screen.findByText('Shift saved');
    expect(screen.getByLabelText(/Monday 4 January, 9:00–17:00/)).toBeOnTheScreen();
});

test('Add shift starts on the day that the grid shows', async () => {
    await launchApp(fixture.admin);

    await pressButtons('HR', 'Attendance', 'Previous week', 'Add shift');

    expect(await screen.findByText('Fri 1 Jan 2027')).toBeOnTheScreen();
});

test('a timesheet start after its end moves the end to that month’s last day', async () => {
    await launchApp(fixture.admin);
    await pressButtons('HR', 'Attendance', 'Timesheet');

    await pickDateOrTime('From', '2027-02-15');

    expect(await screen.findByText('15–28 Feb')).toBeOnTheScreen();
});

test('the timesheet exports decimal hours and a column per leave type', async () => {
    await createShift(fixture.member, {
        clockIn: '2027-01-04T08:00:00+06:00',
        clockOut: '2027-01-04T16:15:00+06:00',
    });
    await createApprovedLeave(fixture);
    const device = await launchApp(fixture.admin);

    await pressButtons('HR', 'Attendance', 'Timesheet', 'Export CSV');

    const { text } = await waitFor(() => readSharedFile(device));
    expect(text.trim().split('\r\n')).toEqual([
        'Employee,Department,From,To,Hours,Days present,Missed clock-outs,Leave days,Annual leave,Injury leave,Sick leave,Unpaid leave',
        'Arif Hasan,,2027-01-01,2027-01-31,8.25,1,0,3,3,0,0,0',
    ]);
});
