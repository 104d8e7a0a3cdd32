// The lists behind the Home tiles that the server totals and that a pending write can change.
import { OPEN_DEAL_STAGES } from '../crm/deals.js';

export const OPEN_DEALS_QUERY = { stage: OPEN_DEAL_STAGES };
export const ACTIVE_EMPLOYEES_QUERY = { status: ['active'] };
