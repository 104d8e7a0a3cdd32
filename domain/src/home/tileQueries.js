// The lists whose totals are Home's tiles.
import { OPEN_DEAL_STAGES } from '../crm/deals.js';

export const CASH_ACCOUNTS_QUERY = { isCash: true };
export const OPEN_DEALS_QUERY = { stage: OPEN_DEAL_STAGES };
export const ACTIVE_EMPLOYEES_QUERY = { status: ['active'] };
