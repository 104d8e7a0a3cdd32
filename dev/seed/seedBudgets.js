// Budgets for the last and the current fiscal year, near the amounts that seedLedger.js posts.
import { spreadYearlyAmount } from '@firmstead/domain/accounting/budgets';
import { getFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import { createBudget } from '../../server/src/modules/accounting/budgets.service.js';
import { convertThousands } from './convertThousands.js';

// Thousands of taka, for the last and the current fiscal year.
const YEARLY_BUDGETS = {
    Income: [50_400, 63_000],
    'Building materials': [9_900, 10_500],
    'Fuel and site power': [720, 720],
    Subcontractors: [3_600, 3_300],
    'Salaries and wages': [20_400, 20_400],
    Rent: [1_440, 1_440],
    Utilities: [300, 300],
    Marketing: [120, 180],
};

export const seedBudgets = ({ accountIds, runAsRole, today }) =>
    runAsRole('accountant', today, async (context) => {
        const lastYear = getFiscalYear(today, context.organization.fiscalStartMonth) - 1;
        for (const [accountName, yearlyAmounts] of Object.entries(YEARLY_BUDGETS)) {
            for (const [index, thousands] of yearlyAmounts.entries()) {
                await createBudget(context, {
                    fiscalYear: lastYear + index,
                    accountId: accountIds[accountName],
                    monthly: spreadYearlyAmount(convertThousands(thousands)),
                });
            }
        }
    });
