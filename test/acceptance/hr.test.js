import { screen } from '@testing-library/react-native';

import { describeOutcome, listItems } from '../support/clients';
import { createHrFixture, MONDAY_TO_WEDNESDAY, requestLeave } from '../support/hr';
import { setUpTestApi } from '../support/testApi';
import { launchApp, pickDateOrTime, pressButtons } from '../support/testApp';

const api = setUpTestApi();

test('Acceptance check 5: Leave balance', async () => {
    const { member, annualLeave } = await createHrFixture(api, { annualDays: 2 });
    await launchApp(member);

    await pressButtons('My work', 'Leave');
    await screen.findByLabelText('Annual leave: 2 days');
    await pressButtons('Request leave');
    await pickDateOrTime('First day', MONDAY_TO_WEDNESDAY.start);
    await pickDateOrTime('Last day', MONDAY_TO_WEDNESDAY.end);

    expect(
        await screen.findByText('That’s 3 working days, but the balance is 2 days.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
    expect(describeOutcome(await requestLeave(member, annualLeave, MONDAY_TO_WEDNESDAY))).toBe(
        '422 leave_exceeds_balance',
    );
});

test('Acceptance check 6: Location denied', async () => {
    const { member } = await createHrFixture(api, { siteLat: 23.8103, siteLng: 90.4125 });
    const device = await launchApp(member);
    const getPosition = jest.spyOn(device.location, 'getPosition').mockResolvedValue(null);

    await pressButtons('Clock in');

    expect(await screen.findByLabelText('Status: Unknown')).toBeOnTheScreen();
    expect(getPosition).toHaveBeenCalledTimes(1);
    expect(await listItems(member, '/attendance')).toMatchObject([{ onSite: 'unknown' }]);
});
