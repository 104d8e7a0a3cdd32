import EmployeeProfileSection from '../../components/hr/EmployeeProfileSection';
import { getEmployeeStatus } from '../../components/hr/statuses';
import LinkedEmployeeBoundary from '../../components/my-work/LinkedEmployeeBoundary';
import RecordDetailLayout from '../../components/records/RecordDetailLayout';
import RecordLoader from '../../components/records/RecordLoader';
import ScreenLayout from '../../components/ui/ScreenLayout';
import { useSession } from '../../hooks/useSession';

const TITLE = 'My profile';

const ProfilePane = ({ record: employee, loadState }) => {
    const { today } = useSession();
    return (
        <RecordDetailLayout
            resourceName="employees"
            record={employee}
            loadState={loadState}
            subtitle="Ask HR if anything here needs changing."
            status={getEmployeeStatus(employee, today)}
        >
            <EmployeeProfileSection employee={employee} />
        </RecordDetailLayout>
    );
};

const MyProfileScreen = () => (
    <LinkedEmployeeBoundary title={TITLE}>
        {(employeeId) => (
            <ScreenLayout title={TITLE}>
                <RecordLoader resourceName="employees" id={employeeId} DetailPane={ProfilePane} />
            </ScreenLayout>
        )}
    </LinkedEmployeeBoundary>
);

export default MyProfileScreen;
