import { screen, waitFor } from '@testing-library/react-native';

import { createTestEmployee, createTestMember, listItems } from '../../../test/support/clients';
import {
    createHrFixture,
    createPendingLeave,
    createReview,
    setLeaveStatus,
    setUpHrFixture,
} from '../../../test/support/hr';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    launchApp,
    pickDateOrTime,
    pressButtons,
    resizeWindow,
    WINDOW_SIZES,
} from '../../../test/support/testApp';

const api = setUpTestApi();
const fixture = setUpHrFixture(api, { siteLat: 23.8103, siteLng: 90.4125 });

beforeEach(() => resizeWindow(WINDOW_SIZES.phone));

describe('the time clock', () => {
    const POSITION = { latitude: 23.811234, longitude: 90.413456, accuracyM: 8, isMocked: false };
    const COORDINATE_PATTERN = /(?<![\d:])(23\.811|90\.413)|latitude|longitude/;
    let device;
    let getPosition;

    const readStoredText = async () => {
        const storage = await device.storage.openStorage();
        return storage.getAllKeys().map(storage.getItem).join('\n');
    };

    const clockInOffline = async () => {
        await screen.findByRole('button', { name: 'Clock in', disabled: false });
        device.link.disconnect();
        await pressButtons('Clock in');
        await screen.findByText('Pending');
    };

    const reconnectAndWaitForSync = async () => {
        device.link.reconnect();
        await screen.findByLabelText('Status: On site');
    };

    beforeEach(async () => {
        device = await launchApp(fixture.member);
        getPosition = jest.spyOn(device.location, 'getPosition').mockResolvedValue(POSITION);
    });

    test('puts no device coordinates in a request, a queue entry, a stored value or a crash report', async () => {
        await clockInOffline();
        const textWithQueue = await readStoredText();
        await reconnectAndWaitForSync();

        const requestText = JSON.stringify(
            device.link.requests.map(({ originalUrl, headers, body }) => [
                originalUrl,
                headers,
                body,
            ]),
        );
        expect(textWithQueue).toContain('"onSite":"yes"');
        expect(requestText).toContain('"onSite":"yes"');
        expect(
            [
                textWithQueue,
                requestText,
                await readStoredText(),
                JSON.stringify(device.crashReporter),
            ].join('\n'),
        ).not.toMatch(COORDINATE_PATTERN);
    });

    test('keeps the time of the tap for an offline clock-in with a slow position', async () => {
        getPosition.mockImplementation(async () => {
            api.setNow('2027-01-08T13:00:00+06:00');
            return POSITION;
        });

        await clockInOffline();
        await reconnectAndWaitForSync();

        expect(await listItems(fixture.admin, '/attendance')).toMatchObject([
            { clockIn: expect.stringMatching(/^2027-01-08T04:0/) },
        ]);
    });

    test('does not read the position at clock-out', async () => {
        await pressButtons('Clock in');
        await screen.findByLabelText('Status: On site');
        api.setNow('2027-01-08T17:00:00+06:00');

        await pressButtons('Clock out');

        await screen.findByText('Clocked out at 17:00');
        expect(getPosition).toHaveBeenCalledTimes(1);
    });

    test('asks before a clock-out that directly follows the clock-in', async () => {
        await pressButtons('Clock in', 'Clock out');

        expect(await screen.findByText('Clock out already?')).toBeOnTheScreen();
    });
});

describe('an offline leave request', () => {
    let device;

    beforeEach(async () => {
        await fixture.admin.post('/holidays', { name: 'Founding day', date: '2027-01-12' });
        device = await launchApp(fixture.member);
        await pressButtons('Leave');
        await screen.findByLabelText('Annual leave: 20 days');
        device.link.disconnect();
        await pressButtons('Request leave');
        await pickDateOrTime('First day', '2027-01-11');
        await pickDateOrTime('Last day', '2027-01-13');
    });

    test('excludes a stored holiday from its working days', async () => {
        expect(await screen.findByText('2 working days')).toBeOnTheScreen();
    });

    test('shows as requested beside the balance', async () => {
        await pressButtons('Send request');

        expect(await screen.findByText('left of 20 · 2 requested')).toBeOnTheScreen();
    });

    test('is sent on reconnect', async () => {
        await pressButtons('Send request');
        await screen.findByText('Pending');

        device.link.reconnect();

        await waitFor(async () =>
            expect(await listItems(fixture.admin, '/leave-requests')).toMatchObject([
                { status: 'pending', days: 2 },
            ]),
        );
    });
});

test('an employee cancels their pending request', async () => {
    await createPendingLeave(fixture);
    await launchApp(fixture.member);

    await pressButtons('Leave', /11–13 Jan/, 'Cancel leave');
    await screen.findByText('Cancel this leave?');
    await pressButtons('Cancel leave');

    await screen.findByText('Leave cancelled');
    expect(await listItems(fixture.admin, '/leave-requests')).toMatchObject([
        { status: 'cancelled' },
    ]);
});

test.each([
    ['approved', 'Status: Approved'],
    ['rejected', 'Status: Rejected'],
])('Home shows an employee that their request was %s', async (status, expectedLabel) => {
    await setLeaveStatus(fixture.admin, await createPendingLeave(fixture), status);

    await launchApp(fixture.member);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('an employee acknowledges their submitted review', async () => {
    await createReview(fixture, { status: 'submitted' });
    await launchApp(fixture.member);

    await pressButtons('Reviews', /Mid-year/, 'Acknowledge');

    await screen.findByText('Review acknowledged');
    expect(await listItems(fixture.admin, '/reviews')).toMatchObject([{ status: 'acknowledged' }]);
});

test('Home opens the only unacknowledged review directly', async () => {
    await createReview(fixture, { status: 'submitted' });
    await launchApp(fixture.member);

    await pressButtons('Acknowledge your review');

    expect(await screen.findByText(/Acknowledging confirms/)).toBeOnTheScreen();
});

test('a clock-in has no on-site status in an organization without a site', async () => {
    await launchApp((await createHrFixture(api)).member);

    await pressButtons('Clock in');

    await screen.findByText('Clocked in');
    expect(await screen.findByText(/^Clocked in at/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Status: Unknown')).not.toBeOnTheScreen();
});

test('a member without an employee is told to ask an admin', async () => {
    await launchApp(await createTestMember(fixture.admin, { role: 'sales' }));

    await pressButtons('Time clock');

    expect(await screen.findByText(/Ask an admin of Meghna Builders/)).toBeOnTheScreen();
});

test('Check again opens the time clock after an admin links the member', async () => {
    const member = await createTestMember(fixture.admin, { role: 'sales' });
    const employee = await createTestEmployee(fixture.admin);
    await launchApp(member);
    await pressButtons('Time clock');
    await fixture.admin.patch(`/memberships/${member.membership.id}`, { employeeId: employee.id });

    await pressButtons('Check again');

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('an admin who adds themselves can clock in', async () => {
    await launchApp(fixture.admin);

    await pressButtons('Time clock', 'Add myself', 'Save');

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('a failed link is retried without the employee form', async () => {
    const device = await launchApp(fixture.admin);
    device.link.addFault({ kind: 'status', status: 500, method: 'PATCH', count: 1 });

    await pressButtons('Time clock', 'Add myself', 'Save', 'Try again');

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});
