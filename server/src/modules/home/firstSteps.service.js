// A first step is a resource in which a new organization has yet to create a record.
import { countDaysBetween } from '@firmstead/domain/dates';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { RECORD_READERS } from '../recordReaders.js';

// Steps expire, so that a module that the organization does not use stops appearing on Home.
const NEW_ORGANIZATION_DAY_COUNT = 30;

const FIRST_STEPS = [
    { resourceName: 'employees' },
    { resourceName: 'memberships', initialCount: 1 },
    { resourceName: 'journal' },
    { resourceName: 'customers' },
    { resourceName: 'invoices' },
    { resourceName: 'openings' },
    { resourceName: 'goals' },
];

const isStepOpen = async (context, { resourceName, initialCount = 0 }) =>
    hasRolePermission(context.membership, `${resourceName}.create`) &&
    (await RECORD_READERS[resourceName].getListTotals(context, {})).count <= initialCount;

export const listFirstSteps = async (context) => {
    const { createdAt, timeZone } = context.organization;
    const ageDayCount = countDaysBetween(getLocalDate(createdAt, timeZone), context.today);
    const steps = ageDayCount < NEW_ORGANIZATION_DAY_COUNT ? FIRST_STEPS : [];

    const items = [];
    for (const step of steps) {
        if (await isStepOpen(context, step)) {
            items.push({ resourceName: step.resourceName });
        }
    }
    return { items };
};
