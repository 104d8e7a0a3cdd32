// One employee's balances, requests and adjustments, a year at a time from `initialDate` or today.
// `isEditable` adds a manager's actions; `onSelect` receives a request.
import { useState } from 'react';

import { getLeaveDates } from '@firmstead/domain/hr/leaveBalances';
import { getCalendarYear } from '@firmstead/domain/hr/workCalendar';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import SyncBadge from '../sync/SyncBadge';
import DateStepper from '../ui/DateStepper';
import HintRow from '../ui/HintRow';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import { formatDateRange, formatDayCount } from './hrFormat';
import LeaveAdjustmentsSection from './LeaveAdjustmentsSection';
import LeaveBalancePanel from './LeaveBalancePanel';
import { getLeaveStatus } from './statuses';
import { useLeaveData } from './useLeaveData';

const LeaveOverview = ({ employeeId, initialDate, isEditable, onSelect }) => {
    const { today } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const { leaveData, ...loadState } = useLeaveData(employeeId);
    const currentYear = getCalendarYear(today);
    const [year, setYear] = useState(getCalendarYear(initialDate ?? today));

    // The current year also lists later leave, so that a new request is always in view.
    const requests = leaveData.requests.filter(
        ({ start, end }) =>
            getCalendarYear(end) >= year &&
            (getCalendarYear(start) <= year || year === currentYear),
    );
    const adjustments = leaveData.adjustments.filter((adjustment) => adjustment.year === year);
    const recordLeave = () =>
        openRecordForm('leave-requests', { initialValues: { employeeId }, onSaved: onSelect });
    const adjustBalance = () =>
        openRecordForm('leave-adjustments', { initialValues: { employeeId, year } });

    return (
        <LoadBoundary loadState={loadState}>
            <DateStepper
                label={String(year)}
                unitName="year"
                onStep={(step) => setYear(year + step)}
            />
            <LeaveBalancePanel year={year} leaveData={leaveData} />
            <ListSection
                title="Requests"
                actionLabel="Record leave"
                onAction={isEditable && recordLeave}
            >
                {requests.map((request) => (
                    <ListRow
                        key={request.id}
                        title={formatDateRange(request, today)}
                        subtitle={request.typeName}
                        value={formatDayCount(getLeaveDates(request, leaveData.calendar).length)}
                        status={getLeaveStatus(request)}
                        badge={<SyncBadge record={request} />}
                        onPress={() => onSelect(request)}
                    />
                ))}
                {requests.length === 0 && <HintRow text={`No leave requested in ${year}.`} />}
            </ListSection>
            {(isEditable || adjustments.length > 0) && (
                <LeaveAdjustmentsSection
                    adjustments={adjustments}
                    onAdd={isEditable && adjustBalance}
                />
            )}
        </LoadBoundary>
    );
};

export default LeaveOverview;
