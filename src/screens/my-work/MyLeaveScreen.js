import LeaveOverview from '../../components/hr/LeaveOverview';
import LeaveRequestDetailPane from '../../components/hr/LeaveRequestDetailPane';
import LinkedEmployeeBoundary from '../../components/my-work/LinkedEmployeeBoundary';
import OwnRecordsLayout from '../../components/my-work/OwnRecordsLayout';
import FooterBar from '../../components/ui/FooterBar';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import { useStoredRecords } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';

const TITLE = 'My leave';
const HOLIDAY_COUNT = 5;

const NextHolidaysSection = () => {
    const { today } = useSession();
    const holidays = useStoredRecords('holidays', { from: today }).slice(0, HOLIDAY_COUNT);
    return (
        holidays.length > 0 && (
            <ListSection title="Next holidays" footnote="Holidays don’t use up leave.">
                {holidays.map(({ id, name, date }) => (
                    <ListRow key={id} title={name} value={formatDate(date, 'EEE d MMM yyyy')} />
                ))}
            </ListSection>
        )
    );
};

const MyLeaveScreen = () => {
    const { selectRecord } = useRecordSelection();
    const { openRecordForm } = useRecordNavigation();

    const buildRequestAction = (employeeId) => ({
        label: 'Request leave',
        onPress: () => openRecordForm('leave-requests', { initialValues: { employeeId } }),
    });

    return (
        <LinkedEmployeeBoundary title={TITLE}>
            {(employeeId) => (
                <OwnRecordsLayout
                    title={TITLE}
                    employeeId={employeeId}
                    resourceName="leave-requests"
                    DetailPane={LeaveRequestDetailPane}
                    footer={<FooterBar actions={[buildRequestAction(employeeId)]} />}
                >
                    <LeaveOverview employeeId={employeeId} onSelect={selectRecord} />
                    <NextHolidaysSection />
                </OwnRecordsLayout>
            )}
        </LinkedEmployeeBoundary>
    );
};

export default MyLeaveScreen;
