// The demo firm's accounting. `accountIds` maps each account's name to its id.
import { findChartOfAccounts } from '../../server/src/modules/accounting/accounts.repository.js';
import { seedBudgets } from './seedBudgets.js';
import { seedLedger } from './seedLedger.js';
import { seedObligations } from './seedObligations.js';

export const seedAccounting = async (demo) => {
    const accounts = await demo.runAsRole('accountant', demo.startDate, findChartOfAccounts);
    const accountIds = Object.fromEntries(accounts.map(({ name, id }) => [name, id]));
    await seedLedger({ ...demo, accountIds });
    await seedBudgets({ ...demo, accountIds });
    await seedObligations(demo);
};
