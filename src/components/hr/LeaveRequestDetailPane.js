// One leave request, for a manager and for the employee who made it.
import { calculateLeaveBalances, getLeaveDates } from '@firmstead/domain/hr/leaveBalances';
import { hasApprovedLeaveStarted, isLeaveFinal } from '@firmstead/domain/hr/leaveRules';
import { getCalendarYear } from '@firmstead/domain/hr/workCalendar';
import { useConfirmation } from '../../hooks/useConfirmation';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { showWriteConfirmation } from '../../utils/confirmations';
import { formatDate, formatPastInstant } from '../../utils/dateDisplay';
import RecordDetailLayout from '../records/RecordDetailLayout';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import MetricPanel from '../ui/MetricPanel';
import TextLink from '../ui/TextLink';
import ConcurrentLeaveSection from './ConcurrentLeaveSection';
import { formatDateRange, formatDayCount } from './hrFormat';
import LeaveRequestFooter from './LeaveRequestFooter';
import { getLeaveStatus } from './statuses';
import { useLeaveData } from './useLeaveData';

const DATE_PATTERN = 'EEE d MMM yyyy';

const LeaveRequestMetrics = ({ request }) => {
    const { leaveData, ...loadState } = useLeaveData(request.employeeId);
    const years = [...new Set([request.start, request.end].map(getCalendarYear))];
    const balanceMetrics = years.flatMap((year) =>
        calculateLeaveBalances(year, leaveData)
            .filter(({ typeId }) => typeId === request.typeId)
            .map(({ remainingDays }) => ({
                label: `Balance, ${year}`,
                value: remainingDays === null ? 'No limit' : formatDayCount(remainingDays),
                caption: request.status === 'pending' && 'Before this request',
            })),
    );
    const dayCount = getLeaveDates(request, leaveData.calendar).length;
    return (
        <LoadBoundary loadState={loadState}>
            <MetricPanel
                metrics={[{ label: 'Working days', value: dayCount }, ...balanceMetrics]}
            />
        </LoadBoundary>
    );
};

const LeaveRequestDetailPane = ({ record: request, loadState }) => {
    const session = useSession();
    const { getRecordLink, openRecordForm } = useRecordNavigation();
    const { updateRecord } = useRecordWrites('leave-requests');
    const confirmAction = useConfirmation();
    const isManager = usePermission('leave-requests.update');
    const canReadAllLeave = usePermission('leave-requests.read');

    const isOwnRequest = request.employeeId === session.membership.employeeId;
    const canCancel =
        !isLeaveFinal(request) &&
        (isManager || (isOwnRequest && !hasApprovedLeaveStarted(request, session.today)));
    const canEdit = canCancel && (isManager || request.status === 'pending');

    const confirmCancellation = () =>
        confirmAction({
            title: 'Cancel this leave?',
            message: `${request.typeName} for ${request.employeeName}, ${formatDateRange(request, session.today)}, will be cancelled.`,
            cancelLabel: 'Keep it',
            confirmLabel: 'Cancel leave',
            isDestructive: true,
            onConfirm: async () =>
                showWriteConfirmation(
                    'Leave cancelled',
                    await updateRecord(request, { status: 'cancelled' }),
                ),
        });
    const cancelItem = {
        label: 'Cancel leave',
        icon: 'cancel',
        isDestructive: true,
        onPress: confirmCancellation,
    };

    return (
        <RecordDetailLayout
            resourceName="leave-requests"
            record={request}
            loadState={loadState}
            title={request.typeName}
            subtitle={
                <>
                    <TextLink
                        label={request.employeeName}
                        hasSeparator
                        onPress={getRecordLink('employees', request.employeeId)}
                    />
                    <AppText variant="secondary">
                        requested {formatPastInstant(request.createdAt, session)}
                    </AppText>
                </>
            }
            status={getLeaveStatus(request)}
            onEdit={canEdit && (() => openRecordForm('leave-requests', { record: request }))}
            menuItems={[canCancel && isManager && cancelItem]}
            footer={
                <LeaveRequestFooter
                    request={request}
                    onCancel={canCancel && isOwnRequest && confirmCancellation}
                />
            }
        >
            {request.rejectionReason && (
                <Banner title="Why it was rejected:" message={request.rejectionReason} />
            )}
            <LeaveRequestMetrics request={request} />
            <ListSection>
                <ListRow title="First day" value={formatDate(request.start, DATE_PATTERN)} />
                <ListRow title="Last day" value={formatDate(request.end, DATE_PATTERN)} />
                {request.note && <ListRow title="Note" subtitle={request.note} />}
            </ListSection>
            {canReadAllLeave && !isLeaveFinal(request) && (
                <ConcurrentLeaveSection request={request} />
            )}
        </RecordDetailLayout>
    );
};

export default LeaveRequestDetailPane;
