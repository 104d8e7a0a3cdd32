// The employee's latest leave requests with their decisions, until a week after each one's last day.
import { addCalendarDays } from '@firmstead/domain/dates';
import { useRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDateRange } from '../hr/hrFormat';
import { getLeaveStatus } from '../hr/statuses';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';

const REQUEST_COUNT = 3;
// Sick leave is often requested and decided after it has ended.
const PAST_DAY_COUNT = 7;

const OwnLeaveSection = ({ employeeId }) => {
    const { today } = useSession();
    const { openRoute } = useRecordNavigation();
    const { records: requests } = useRecordList('leave-requests', {
        employeeId,
        status: ['pending', 'approved', 'rejected'],
        from: addCalendarDays(today, -PAST_DAY_COUNT),
        sort: '-createdAt',
    });

    return (
        requests.length > 0 && (
            <ListSection title="Your leave">
                {requests.slice(0, REQUEST_COUNT).map((request) => (
                    <ListRow
                        key={request.id}
                        icon="calendar-blank-outline"
                        title={formatDateRange(request, today)}
                        subtitle={request.typeName}
                        status={getLeaveStatus(request)}
                        badge={<SyncBadge record={request} />}
                        onPress={() => openRoute('MyLeave', { selectedId: request.id })}
                    />
                ))}
            </ListSection>
        )
    );
};

export default OwnLeaveSection;
