import { screen } from '@testing-library/react-native';

import { listItems } from '../../../test/support/clients';
import { createGoal, HALF_TIME } from '../../../test/support/epm';
import { createHrFixture, createReview } from '../../../test/support/hr';
import { setUpTestApi } from '../../../test/support/testApi';
import { fillFields, launchApp, pressButtons, pressLink } from '../../../test/support/testApp';

const api = setUpTestApi();
let admin;
let member;

const findRow = (name) => screen.findByRole('button', { name });

const openGoals = async () => {
    const device = await launchApp(admin);
    await pressButtons('Performance');
    await findRow('Homes handed over');
    return device;
};

beforeEach(async () => {
    ({ admin, member } = await createHrFixture(api));
    api.setNow(HALF_TIME);
    const objective = await createGoal(admin, {
        title: 'Grow',
        target: null,
        ownerId: member.employee.id,
    });
    await createGoal(admin, { title: 'Homes handed over', parentId: objective.id, current: 50 });
});

test('a value updated offline changes its objective’s status', async () => {
    (await openGoals()).link.disconnect();

    await pressButtons('Update Homes handed over');
    await fillFields({ 'Current value': '35' });
    await pressButtons('Save');

    await screen.findByText('Pending');
    expect(await findRow('Grow')).toHaveTextContent(/At risk/);
});

test('a suggested KPI that should decrease creates a Reduce goal', async () => {
    await openGoals();

    await pressButtons('Add goal', 'Lost-time incidents');
    await fillFields({ 'Starting value': '4', 'Current value': '1', Target: '0' });
    await pressButtons('Save');

    await screen.findByRole('heading', { name: 'Lost-time incidents' });
    expect(screen.getByText(/^75% done/)).toBeOnTheScreen();
});

test('a key result added offline counts toward its objective', async () => {
    (await openGoals()).link.disconnect();
    await pressButtons('Grow');

    await pressLink('Add key result');
    await fillFields({ Title: 'Bids sent', Target: '10' });
    await pressButtons('Save');

    expect(await screen.findByText('25% done, with 50% of the time gone')).toBeOnTheScreen();
});

test('the form rejects a target of 0 while offline', async () => {
    (await openGoals()).link.disconnect();

    await pressButtons('Add goal');
    await fillFields({ Title: 'Accidents', Target: '0' });
    await pressButtons('Save');

    expect(
        await screen.findByText('Enter a target above zero, or choose Reduce.'),
    ).toBeOnTheScreen();
});

test('saves a strategy on a goal', async () => {
    await openGoals();
    await pressButtons('Grow');

    await pressLink('Add strategy');
    await fillFields({ Strategy: 'Bid early' });
    await pressButtons('Save');

    await screen.findByText('Strategy saved');
    expect(await listItems(admin, '/strategies')).toMatchObject([
        { text: expect.stringContaining('Bid early') },
    ]);
});

test('an employee’s objective shows the progress of a key result that they cannot see', async () => {
    await launchApp(member);

    await pressLink('All goals');

    expect(await findRow('Grow')).toHaveTextContent(/50% across its key results/);
    expect(screen.queryByText('Homes handed over')).not.toBeOnTheScreen();
});

test('an employee’s stored objective changes status with the date while offline', async () => {
    const device = await launchApp(member);
    await screen.findByLabelText('Status: On track');
    device.link.disconnect();

    api.setNow('2027-01-12T10:00:00+06:00');
    await pressLink('All goals');

    expect(await screen.findByLabelText('Status: At risk')).toBeOnTheScreen();
});

test('an employee’s goal explains its status', async () => {
    await launchApp(member);

    await pressButtons('Grow');

    expect(await screen.findByText(/isn’t behind, so it’s on track/)).toBeOnTheScreen();
});

test('a review shows the employee’s goals', async () => {
    await createReview({ admin, member });
    await launchApp(admin);

    await pressButtons('Reviews to write', 'Arif Hasan');

    expect(await findRow('Grow')).toBeOnTheScreen();
});
