// The leave form's type, over its balance in the year in which the unsaved `request` starts.
import { calculateLeaveBalances } from '@firmstead/domain/hr/leaveBalances';
import { getCalendarYear } from '@firmstead/domain/hr/workCalendar';
import { useSession } from '../../hooks/useSession';
import RecordSelectField from '../records/RecordSelectField';
import { formatDayCount } from './hrFormat';
import { useLeaveData } from './useLeaveData';

const LeaveTypeField = ({ request }) => {
    const { today } = useSession();
    const { leaveData, isLoading, error } = useLeaveData(request.employeeId);
    const year = getCalendarYear(request.start ?? today);
    const balance = calculateLeaveBalances(year, leaveData).find(
        ({ typeId, remainingDays }) => typeId === request.typeId && remainingDays !== null,
    );
    const hasBalance = Boolean(balance) && !isLoading && !error;

    return (
        <RecordSelectField
            name="typeId"
            label="Type"
            resourceName="leave-types"
            hint={hasBalance && `${formatDayCount(balance.remainingDays)} left in ${year}`}
        />
    );
};

export default LeaveTypeField;
