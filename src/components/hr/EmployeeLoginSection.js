// For an admin: the member who is linked to an employee, or the way to invite one.
import { ROLE_LABELS } from '../../config/roles';
import { useRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';

const EmployeeLoginSection = ({ employee }) => {
    const list = useRecordList('memberships', { employeeId: employee.id });
    const { getRecordLink, openRoute, openRecordForm } = useRecordNavigation();
    const [member] = list.records;

    const isActive = employee.status === 'active';
    const inviteEmployee = () =>
        openRecordForm('memberships', {
            initialValues: { employeeId: employee.id },
            onSaved: ({ id }) => openRoute('Members', { selectedId: id }),
        });

    return (
        <LoadBoundary loadState={list}>
            <ListSection
                title="Sign-in"
                actionLabel="Invite"
                onAction={!member && isActive && inviteEmployee}
            >
                <ListRow
                    icon="shield-account-outline"
                    title={member?.email ?? 'No sign-in'}
                    subtitle={
                        member
                            ? ROLE_LABELS[member.role]
                            : isActive && 'HR records their attendance and leave.'
                    }
                    onPress={getRecordLink('memberships', member?.id)}
                />
            </ListSection>
        </LoadBoundary>
    );
};

export default EmployeeLoginSection;
