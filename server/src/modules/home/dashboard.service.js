// Home's KPI tiles. A member gets only the tiles whose records their role may read.
import { OPEN_DEALS_QUERY } from '@firmstead/domain/crm/deals';
import { countGoalsOnTrack, evaluateGoals } from '@firmstead/domain/epm/goalProgress';
import { ACTIVE_EMPLOYEES_QUERY } from '@firmstead/domain/hr/employees';
import { sumField } from '@firmstead/domain/objects';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { findCashAccounts } from '../accounting/accounts.repository.js';
import { dealRepository } from '../crm/deals.repository.js';
import { findCurrentGoalMeasures, goalRepository } from '../epm/goals.repository.js';
import { employeeRepository } from '../hr/employees.repository.js';
import { countClockedInEmployees } from './dashboard.repository.js';

const loadCashFigures = async (context) => {
    const accounts = await findCashAccounts(context);
    return { cashBalance: sumField(accounts, 'balance'), cashAccountCount: accounts.length };
};

const loadDealFigures = async (context) => {
    const totals = await dealRepository.getListTotals(context, OPEN_DEALS_QUERY, 'value');
    return { openDealsValue: totals.amount, openDealCount: totals.count };
};

const loadEmployeeFigures = async (context) => {
    const totals = await employeeRepository.getListTotals(context, ACTIVE_EMPLOYEES_QUERY);
    return { headcount: totals.count, clockedInCount: await countClockedInEmployees(context) };
};

// From its due date a goal is done or behind, so only current goals can be on track.
const loadGoalFigures = async (context) => {
    const [measures, totals] = await Promise.all([
        findCurrentGoalMeasures(context),
        goalRepository.getListTotals(context, {}),
    ]);
    const { goalsOnTrack } = countGoalsOnTrack(evaluateGoals(measures, context.today));
    return { goalsOnTrack, goalCount: totals.count };
};

const TILES = [
    { permission: 'accounts.read', loadFigures: loadCashFigures },
    { permission: 'deals.read', loadFigures: loadDealFigures },
    { permission: 'attendance.read', loadFigures: loadEmployeeFigures },
    { permission: 'goals.read', loadFigures: loadGoalFigures },
];

export const getDashboard = async (context) => {
    const tiles = TILES.filter((tile) => hasRolePermission(context.membership, tile.permission));
    const figures = await Promise.all(tiles.map((tile) => tile.loadFigures(context)));
    return Object.assign({}, ...figures);
};
