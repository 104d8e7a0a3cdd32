import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    createTestEmployee,
    createTestMember,
    listItems,
    readBody,
} from '../../../test/support/clients';
import {
    createApprovedLeave,
    createPendingLeave,
    createReviewCycle,
    createShift,
    requestLeave,
    setUpHrFixture,
} from '../../../test/support/hr';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pickDateOrTime,
    pressButtons,
    pressLink,
    pressMenuItem,
    pressRadio,
    pressTab,
} from '../../../test/support/testApp';
import { waitUntil } from '../../../test/support/waitUntil';

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

const readSharedText = async ({ share, files }) => {
    await waitUntil(() => share.sharedFiles.length > 0);
    return files.blobsByUri.get(share.sharedFiles[0].uri).text();
};

describe('employees', () => {
    test('Terminate sets the chosen endDate', async () => {
        await launchApp(fixture.admin);

        await pressButtons('HR', /Arif Hasan/);
        await pressMenuItem('Terminate');
        await pickDateOrTime('Last day', '2027-01-29');
        await pressButtons('Terminate');

        await screen.findByText('Last day saved');
        expect(await listItems(fixture.admin, '/employees')).toMatchObject([
            { endDate: '2027-01-29' },
        ]);
    });

    test('an executive gets a profile without the salary or Edit', async () => {
        await launchApp(await createTestMember(fixture.admin, { role: 'executive' }));

        await pressButtons('HR', /Arif Hasan/);

        await screen.findByText('Hire date');
        expect(screen.queryByText(/salary/i)).toBeNull();
        expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    });
});

describe('attendance', () => {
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

        expect((await readSharedText(device)).trim().split('\r\n')).toEqual([
            'Employee,Department,From,To,Hours,Days present,Missed clock-outs,Leave days,Annual leave,Injury leave,Sick leave,Unpaid leave',
            'Arif Hasan,,2027-01-01,2027-01-31,8.25,1,0,3,3,0,0,0',
        ]);
    });
});

describe('leave', () => {
    test('a request lists who else is away', async () => {
        const colleague = await createTestEmployee(fixture.admin, {
            name: 'Maya Noor',
            department: 'Projects',
        });
        await readBody(
            requestLeave(fixture.admin, fixture.annualLeave, { employeeId: colleague.id }),
        );
        await createPendingLeave(fixture);
        await launchApp(fixture.admin);

        await pressButtons('HR', 'Leave', /Arif Hasan/);

        expect(await screen.findByRole('button', { name: /Projects/ })).toHaveTextContent(
            /Maya Noor/,
        );
    });

    describe('a rejection', () => {
        beforeEach(async () => {
            await createPendingLeave(fixture);
            await launchApp(fixture.admin);
            await pressButtons('HR', 'Leave', /Arif Hasan/, 'Reject');
            await screen.findByText('Reject this request?');
        });

        test('needs a reason', async () => {
            await pressButtons('Reject');

            expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
        });

        test('saves its reason', async () => {
            await fillFields({ Reason: 'Handover week' });
            await pressButtons('Reject');

            await screen.findByText('Leave rejected');
            expect(await listItems(fixture.admin, '/leave-requests')).toMatchObject([
                { rejectionReason: 'Handover week' },
            ]);
        });
    });

    test('the form shows the balance of the chosen type', async () => {
        await createApprovedLeave(fixture);
        await launchApp(fixture.admin);

        await pressButtons('HR', 'Leave', 'Record leave', 'Arif Hasan', 'Type', 'Annual leave');

        expect(await screen.findByText('17 days left in 2027')).toBeOnTheScreen();
    });

    test('a manager records and approves leave for an employee without a login', async () => {
        await createTestEmployee(fixture.admin, { name: 'Kamal Mia' });
        await launchApp(fixture.admin);

        await pressButtons('HR', 'Leave', 'Record leave', 'Kamal Mia', 'Type', 'Sick leave');
        await pickDateOrTime('First day', '2027-01-07');
        await pressButtons('Save', 'Approve');

        await screen.findByText('Leave approved');
        expect(await listItems(fixture.admin, '/leave-requests')).toMatchObject([
            { employeeName: 'Kamal Mia', typeName: 'Sick leave', status: 'approved', days: 1 },
        ]);
    });

    test('an adjustment changes the balance on screen', async () => {
        await launchApp(fixture.admin);

        await pressButtons('HR', /Arif Hasan/);
        await pressTab('Leave');
        await pressLink('Adjust balance');
        await pressButtons('Type', 'Annual leave');
        await fillFields({ Days: '2.5', Reason: 'Carry-over' });
        await pressButtons('Save');

        expect(await screen.findByLabelText('Annual leave: 22.5 days')).toBeOnTheScreen();
    });

    test('HR changes the work week', async () => {
        await launchApp(await createTestMember(fixture.admin, { role: 'hr' }));

        await pressButtons('HR', 'Leave', 'Leave policy');
        await pressLink('Change');
        fireEvent.press(await screen.findByRole('checkbox', { name: 'Saturday' }));
        await pressButtons('Save');

        await screen.findByText('Work week saved');
        expect(
            (await fixture.admin.get(`/organizations/${fixture.admin.organization.id}`)).body
                .workWeek,
        ).toEqual([1, 2, 3, 4, 5, 6]);
    });
});

describe('reviews', () => {
    test('a new cycle copies the criteria of an earlier one', async () => {
        await createReviewCycle(fixture.admin, {
            name: 'Mid-year',
            criteria: ['Safety', 'Teamwork'],
        });
        await launchApp(fixture.admin);

        await pressButtons('HR', 'Reviews', 'New cycle');
        await fillFields({ Name: 'Year-end' });
        await pressLink('Copy from an earlier cycle');
        await pressButtons(/Mid-year/, 'Save');

        await screen.findByText('Review cycle saved');
        expect(
            await listItems(fixture.admin, '/review-cycles', { search: 'Year-end' }),
        ).toMatchObject([{ criteria: ['Safety', 'Teamwork'], draftCount: 1 }]);
    });

    test('a review is scored and submitted, whatever its criteria are named', async () => {
        await createReviewCycle(fixture.admin, {
            criteria: ['target', 'No. of defects [site]'],
            includeActiveEmployees: true,
        });
        await launchApp(fixture.admin);

        await pressButtons(
            'HR',
            'Reviews',
            /Mid-year/,
            'Open reviews',
            /Arif Hasan/,
            'Write review',
        );
        await pressRadio('target: 4 of 5');
        await screen.findByText('Score 1 more criterion to submit.');
        await pressRadio('No. of defects [site]: 2 of 5');
        await pressButtons('Submit');

        await screen.findByText('Review submitted');
        expect(await listItems(fixture.member, '/reviews')).toMatchObject([
            { scores: { target: 4, 'No. of defects [site]': 2 } },
        ]);
    });
});
