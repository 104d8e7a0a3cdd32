import { fireEvent, screen } from '@testing-library/react-native';

import {
    createTestEmployee,
    createTestMember,
    listItems,
    readBody,
} from '../../../test/support/clients';
import {
    createApprovedLeave,
    createPendingLeave,
    createReview,
    createReviewCycle,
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

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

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

    test('a former employee’s attendance opens on their last month', async () => {
        await createTestEmployee(fixture.admin, { name: 'Maya Noor', endDate: '2026-03-31' });
        await launchApp(fixture.admin);
        await pressButtons('HR');
        await pressTab('Terminated');
        await pressButtons(/Maya Noor/);

        await pressTab('Attendance');

        expect(await screen.findByText('March 2026')).toBeOnTheScreen();
    });

    test('an executive gets a profile without the salary or Edit', async () => {
        await launchApp(await createTestMember(fixture.admin, { role: 'executive' }));

        await pressButtons('HR', /Arif Hasan/);

        await screen.findByText('Hire date');
        expect(screen.queryByText(/salary/i)).toBeNull();
        expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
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

    test('requests are listed soonest first', async () => {
        await createPendingLeave(fixture, { start: '2027-03-01', end: '2027-03-01' });
        await createPendingLeave(fixture, { start: '2027-02-01', end: '2027-02-01' });
        await launchApp(fixture.admin);

        await pressButtons('HR', 'Leave');

        await screen.findByText('1 Mar');
        expect(screen.getAllByText(/^1 (Feb|Mar)$/)[0]).toHaveTextContent('1 Feb');
    });

    test('a holiday saved in another year is shown', async () => {
        await launchApp(fixture.admin);
        await pressButtons('HR', 'Leave', 'Leave policy');

        await pressLink('Add holiday');
        await fillFields({ Name: 'Founding day' });
        await pickDateOrTime('Date', '2028-03-10');
        await pressButtons('Save');

        expect(await screen.findByText('Fri 10 Mar')).toBeOnTheScreen();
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
    test('an empty list does not ask an executive to add a cycle', async () => {
        await launchApp(await createTestMember(fixture.admin, { role: 'executive' }));

        await pressButtons('HR', 'Reviews');

        expect(await screen.findByText('Nothing is here right now.')).toBeOnTheScreen();
    });

    test('a review is added from its employee’s Reviews tab', async () => {
        await createReviewCycle(fixture.admin);
        await launchApp(fixture.admin);
        await pressButtons('HR', /Arif Hasan/);
        await pressTab('Reviews');

        await pressLink('Add review');
        await pressButtons('Mid-year', 'Save draft');

        await screen.findByText('Draft saved');
        expect(await listItems(fixture.admin, '/reviews')).toMatchObject([
            { cycleName: 'Mid-year', employeeName: 'Arif Hasan' },
        ]);
    });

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

    test('a new review does not offer an employee who has one in the cycle', async () => {
        await createReview(fixture);
        await createTestEmployee(fixture.admin, { name: 'Maya Noor' });
        await launchApp(fixture.admin);
        await pressButtons('HR', 'Reviews', /Mid-year/, 'Open reviews');
        await screen.findByText('Arif Hasan');

        await pressButtons('Add review', 'Employee');

        await screen.findByText('Maya Noor');
        expect(screen.queryByText('Arif Hasan')).toBeNull();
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
