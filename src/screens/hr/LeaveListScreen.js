// Everyone's leave requests: those waiting for a decision, coming leave, and decided ones.
import { getLeaveDates } from '@firmstead/domain/hr/leaveBalances';
import { formatDateRange, formatDayCount } from '../../components/hr/hrFormat';
import LeaveRequestDetailPane from '../../components/hr/LeaveRequestDetailPane';
import { getLeaveStatus } from '../../components/hr/statuses';
import { useWorkCalendar } from '../../components/hr/useWorkCalendar';
import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import StatusIndicator from '../../components/ui/StatusIndicator';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { joinDetails } from '../../utils/textFormat';

const buildViews = (today) => [
    { value: 'pending', label: 'Requested', query: { status: ['pending'] }, sort: 'start' },
    {
        value: 'upcoming',
        label: 'Upcoming',
        query: { status: ['approved'], from: today },
        sort: 'start',
        emptyHint: 'Nobody has leave coming up.',
    },
    {
        value: 'history',
        label: 'History',
        query: { status: ['approved', 'rejected', 'cancelled'] },
        emptyHint: 'Requests appear here once they’re decided or cancelled.',
    },
];

const buildColumns = (today, calendar) => [
    {
        title: 'Employee',
        flex: 1.5,
        renderCell: ({ employeeName }) => <NameCell name={employeeName} />,
    },
    { title: 'Type', renderCell: ({ typeName }) => typeName },
    {
        title: 'Dates',
        flex: 1.2,
        sortField: 'start',
        renderCell: (request) => formatDateRange(request, today),
    },
    {
        title: 'Status',
        width: 108,
        renderCell: (request) => <StatusIndicator {...getLeaveStatus(request)} />,
    },
    {
        title: 'Days',
        width: 44,
        isNumeric: true,
        renderCell: (request) => getLeaveDates(request, calendar).length,
    },
];

const LeaveListScreen = () => {
    const { today } = useSession();
    const { calendar } = useWorkCalendar();
    const { openRoute } = useRecordNavigation();

    const getRowProps = (request) => ({
        title: request.employeeName,
        subtitle: joinDetails([formatDateRange(request, today), request.typeName]),
        value: formatDayCount(getLeaveDates(request, calendar).length),
        status: getLeaveStatus(request),
    });

    return (
        <RecordBrowser
            resourceName="leave-requests"
            title="Leave"
            addLabel="Record leave"
            emptyHint="No request is waiting for a decision."
            views={buildViews(today)}
            toolbarActions={
                <ToolbarAction
                    icon="tune-variant"
                    label="Leave policy"
                    onPress={() => openRoute('LeavePolicy')}
                />
            }
            columns={buildColumns(today, calendar)}
            getRowProps={getRowProps}
            DetailPane={LeaveRequestDetailPane}
        />
    );
};

export default LeaveListScreen;
