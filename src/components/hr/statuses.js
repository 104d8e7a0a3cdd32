// StatusIndicator's props for HR records.
import { formatShortDate } from '../../utils/dateFormat';

export const getEmployeeStatus = ({ status, endDate }, today) => {
    if (status === 'terminated') {
        return { label: 'Terminated', tone: 'neutral' };
    }
    return endDate
        ? { label: `Leaves ${formatShortDate(endDate, today)}`, tone: 'warning' }
        : { label: 'Active', tone: 'success' };
};
