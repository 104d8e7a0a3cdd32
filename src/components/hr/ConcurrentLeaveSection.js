// Who else is away, or has asked to be, during a request.
import { indexByField } from '@firmstead/domain/objects';
import { useCompleteRecordList, useStoredRecords } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { joinDetails } from '../../utils/textFormat';
import HintRow from '../ui/HintRow';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import { formatDateRange } from './hrFormat';
import { getLeaveStatus } from './statuses';

const MAX_ROW_COUNT = 20;

const ConcurrentLeaveSection = ({ request }) => {
    const { today } = useSession();
    const { getRecordLink } = useRecordNavigation();
    const employeesById = indexByField(useStoredRecords('employees'), 'id');
    const list = useCompleteRecordList('leave-requests', {
        status: ['pending', 'approved'],
        from: request.start,
        to: request.end,
        sort: 'start',
    });

    const getDepartment = ({ employeeId }) => employeesById.get(employeeId)?.department;
    const isSameDepartment = (other) => getDepartment(other) === getDepartment(request);
    const otherRequests = list.records.filter(
        ({ employeeId }) => employeeId !== request.employeeId,
    );
    const shownRequests = [
        ...otherRequests.filter(isSameDepartment),
        ...otherRequests.filter((other) => !isSameDepartment(other)),
    ].slice(0, MAX_ROW_COUNT);
    const hiddenCount = otherRequests.length - shownRequests.length;

    return (
        <LoadBoundary loadState={list}>
            <ListSection title="Also away" footnote={hiddenCount > 0 && `And ${hiddenCount} more.`}>
                {shownRequests.map((other) => (
                    <ListRow
                        key={other.id}
                        title={other.employeeName}
                        subtitle={joinDetails([
                            formatDateRange(other, today),
                            getDepartment(other),
                        ])}
                        status={getLeaveStatus(other)}
                        onPress={getRecordLink('leave-requests', other.id)}
                    />
                ))}
                {shownRequests.length === 0 && (
                    <HintRow text="Nobody else is away on these days." />
                )}
            </ListSection>
        </LoadBoundary>
    );
};

export default ConcurrentLeaveSection;
