// Home's KPI tiles. A member gets only the tiles whose records their role may read.
import { evaluateGoals } from '@firmstead/domain/epm/goalProgress';
import { sumField } from '@firmstead/domain/objects';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { findCashAccounts } from '../accounting/accounts.repository.js';
import { countActiveEmployees, findGoalMeasures, sumOpenDeals } from './dashboard.repository.js';

const sumCashAccounts = async (context) => {
    const accounts = await findCashAccounts(context);
    return { cashBalance: sumField(accounts, 'balance'), cashAccountCount: accounts.length };
};

const countGoalsOnTrack = async (context) => {
    const goals = evaluateGoals(await findGoalMeasures(context), context.today);
    const goalsOnTrack = goals.filter((goal) => goal.status === 'on_track').length;
    return { goalsOnTrack, goalCount: goals.length };
};

const TILES = [
    { permission: 'accounts.read', loadFigures: sumCashAccounts },
    { permission: 'deals.read', loadFigures: sumOpenDeals },
    { permission: 'attendance.read', loadFigures: countActiveEmployees },
    { permission: 'goals.read', loadFigures: countGoalsOnTrack },
];

export const getDashboard = async (context) => {
    const tiles = TILES.filter((tile) => hasRolePermission(context.membership, tile.permission));
    const figures = await Promise.all(tiles.map((tile) => tile.loadFigures(context)));
    return Object.assign({}, ...figures);
};
