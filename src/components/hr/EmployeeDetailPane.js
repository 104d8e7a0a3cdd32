import { useState } from 'react';

import { useOpenDialog } from '../../context/DialogContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useStoredRecords } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { showWriteConfirmation } from '../../utils/confirmations';
import { convertLabelsToOptions } from '../../utils/options';
import { joinDetails } from '../../utils/textFormat';
import RecordDetailLayout from '../records/RecordDetailLayout';
import RecordSelectDialog from '../records/RecordSelectDialog';
import SegmentedControl from '../ui/SegmentedControl';
import AttendanceHistory from './AttendanceHistory';
import EmployeeLoginSection from './EmployeeLoginSection';
import EmployeeProfileSection from './EmployeeProfileSection';
import EmployeeReviewsSection from './EmployeeReviewsSection';
import LeaveOverview from './LeaveOverview';
import { getEmployeeStatus } from './statuses';
import TerminationDialog from './TerminationDialog';

const TABS = convertLabelsToOptions({
    profile: 'Profile',
    attendance: 'Attendance',
    leave: 'Leave',
    reviews: 'Reviews',
});

const useEmploymentMenuItem = (employee) => {
    const { updateRecord } = useRecordWrites('employees');
    const confirmAction = useConfirmation();
    const openDialog = useOpenDialog();

    const confirmReinstatement = () =>
        confirmAction({
            title: `Reinstate ${employee.name}?`,
            message: 'Their last day is removed. Leave that was cancelled stays cancelled.',
            confirmLabel: 'Reinstate',
            onConfirm: async () =>
                showWriteConfirmation(
                    'Employee reinstated',
                    await updateRecord(employee, { endDate: null }),
                ),
        });
    return employee.endDate
        ? { label: 'Reinstate', icon: 'account-check-outline', onPress: confirmReinstatement }
        : {
              label: 'Terminate',
              icon: 'account-off-outline',
              isDestructive: true,
              onPress: () => openDialog(TerminationDialog, { employee }),
          };
};

/** Returns the handler that asks for a cycle and opens a new review in it, or false. */
const useAddReview = (employee) => {
    const { openRecordForm } = useRecordNavigation();
    const openDialog = useOpenDialog();
    const canAdd = usePermission('reviews.create') && employee.status === 'active';
    const reviews = useStoredRecords('reviews', { employeeId: employee.id });
    const selectCycle = () =>
        openDialog(RecordSelectDialog, {
            title: 'In which review cycle?',
            resourceName: 'review-cycles',
            excludedIds: reviews.map(({ cycleId }) => cycleId),
            message: 'Cycles in which they have no review yet. Start a new one under HR › Reviews.',
            onSelect: (cycleId) =>
                openRecordForm('reviews', { initialValues: { cycleId, employeeId: employee.id } }),
        });
    return canAdd && selectCycle;
};

const EmployeeDetailPane = ({ record: employee, loadState, onClose }) => {
    const { today } = useSession();
    const { openRoute, openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('employees.update');
    const canReadMembers = usePermission('memberships.read');
    const employmentItem = useEmploymentMenuItem(employee);
    const deleteItem = useDeleteMenuItem('employees', employee, onClose, {
        message: `${employee.name} will be deleted for everyone. If they have attendance, leave or other records, use Terminate instead.`,
    });
    const addReview = useAddReview(employee);
    const [tab, setTab] = useState('profile');
    const initialDate = employee.status === 'terminated' ? employee.endDate : today;

    return (
        <RecordDetailLayout
            resourceName="employees"
            record={employee}
            loadState={loadState}
            subtitle={joinDetails([employee.jobTitle, employee.department])}
            status={getEmployeeStatus(employee, today)}
            onEdit={canEdit && (() => openRecordForm('employees', { record: employee }))}
            menuItems={[canEdit && employmentItem, deleteItem]}
        >
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
            {tab === 'profile' && <EmployeeProfileSection employee={employee} />}
            {tab === 'profile' && canReadMembers && <EmployeeLoginSection employee={employee} />}
            {tab === 'attendance' && (
                <AttendanceHistory employee={employee} initialDate={initialDate} />
            )}
            {tab === 'leave' && (
                <LeaveOverview
                    employeeId={employee.id}
                    initialDate={initialDate}
                    isEditable={canEdit}
                    onSelect={({ id }) => openRoute('Leave', { selectedId: id })}
                />
            )}
            {tab === 'reviews' && (
                <EmployeeReviewsSection
                    query={{ employeeId: employee.id }}
                    emptyHint="No reviews yet. They start from a review cycle."
                    onAdd={addReview}
                    onSelect={({ id }) => openRoute('Reviews', { selectedId: id })}
                />
            )}
        </RecordDetailLayout>
    );
};

export default EmployeeDetailPane;
