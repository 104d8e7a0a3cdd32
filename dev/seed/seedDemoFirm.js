// Creates the demo firm through the real services, in one transaction, unless it exists.
import { addCalendarMonths, getMonthStart } from '@firmstead/domain/dates';
import { buildTimestamp, getLocalDate } from '@firmstead/domain/timeZones';
import { runAudited } from '../../server/src/modules/audit/runAudited.js';
import { hashPassword } from '../../server/src/modules/auth/secrets.js';
import {
    findOrInsertUser,
    findUserWithPasswordHash,
    updatePasswordHash,
    updateUserName,
} from '../../server/src/modules/auth/users.repository.js';
import { enterOrganization } from '../../server/src/modules/organization/access.service.js';
import { membershipRepository } from '../../server/src/modules/organization/memberships.repository.js';
import { createOrganization } from '../../server/src/modules/organization/organizations.service.js';
import { createRandomGenerator } from '../createRandomGenerator.js';
import { DEMO_LOGINS, DEMO_ORGANIZATION, DEMO_PASSWORD } from './demoLogins.js';
import { seedAccounting } from './seedAccounting.js';
import { seedAttendance } from './seedAttendance.js';
import { seedCustomers } from './seedCustomers.js';
import { seedEmployees } from './seedEmployees.js';
import { seedGoals } from './seedGoals.js';
import { seedLeave } from './seedLeave.js';
import { seedRecruiting } from './seedRecruiting.js';
import { seedReviews } from './seedReviews.js';
import { seedSales } from './seedSales.js';
import { seedTraining } from './seedTraining.js';

const HISTORY_MONTH_COUNT = 18;
const { timeZone } = DEMO_ORGANIZATION;

// Each receives the `demo` object. The fields that it returns are added for the ones after it.
const MODULE_SEEDERS = [
    seedEmployees,
    seedLeave,
    seedAttendance,
    seedReviews,
    seedCustomers,
    seedAccounting,
    seedSales,
    seedRecruiting,
    seedTraining,
    seedGoals,
];

const createUsersByRole = async (context) => {
    const passwordHash = await hashPassword(DEMO_PASSWORD);
    const usersByRole = {};
    for (const { role, name, email } of DEMO_LOGINS) {
        const userContext = { ...context, user: await findOrInsertUser(context, email) };
        await updateUserName(userContext, { name });
        usersByRole[role] = await updatePasswordHash(userContext, passwordHash);
    }
    return usersByRole;
};

const createDemoFirm = async (database) => {
    const today = getLocalDate(new Date(), timeZone);
    const startDate = addCalendarMonths(getMonthStart(today), -HISTORY_MONTH_COUNT);
    const buildContext = (date) => ({
        database,
        now: new Date(Math.min(Date.now(), Date.parse(buildTimestamp(date, '10:00', timeZone)))),
    });

    const usersByRole = await createUsersByRole(buildContext(startDate));
    const organization = await createOrganization(
        { ...buildContext(startDate), user: usersByRole.admin },
        DEMO_ORGANIZATION,
    );

    /** Calls `runWrite(context)` as the demo member with `role`, on `date`. */
    const runAsRole = async (role, date, runWrite) =>
        runAudited(
            await enterOrganization(
                { ...buildContext(date), user: usersByRole[role] },
                organization.id,
            ),
            runWrite,
        );

    const memberships = DEMO_LOGINS.filter(({ role }) => role !== 'admin').map(
        ({ role, email }) => ({ role, email, userId: usersByRole[role].id, status: 'active' }),
    );
    await runAsRole('admin', startDate, (context) =>
        membershipRepository.insertRecords(context, memberships),
    );

    const demo = { today, startDate, runAsRole };
    for (const seedModule of MODULE_SEEDERS) {
        Object.assign(
            demo,
            await seedModule({ ...demo, random: createRandomGenerator(seedModule.name) }),
        );
    }
};

export const seedDemoFirm = async (database) => {
    if (!(await findUserWithPasswordHash({ database }, DEMO_LOGINS[0].email))) {
        await database.runTransaction(createDemoFirm);
    }
};
