// An employee's fields. The salary row is absent when the server has redacted it.
import { formatAmount } from '@firmstead/domain/money';
import { formatPhone } from '@firmstead/domain/phones';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';

const EMPTY_TEXT = 'Not set';

const EmployeeProfileSection = ({ employee }) => {
    const { currency } = useSession().organization;
    const { getRecordLink } = useRecordNavigation();
    const { phone, endDate, salary } = employee;

    return (
        <ListSection title="Employment">
            <ListRow title="Job title" value={employee.jobTitle ?? EMPTY_TEXT} />
            <ListRow title="Department" value={employee.department ?? EMPTY_TEXT} />
            <ListRow
                title="Manager"
                value={employee.managerName ?? EMPTY_TEXT}
                onPress={getRecordLink('employees', employee.managerId)}
            />
            <ListRow title="Phone" value={phone ? formatPhone(phone) : EMPTY_TEXT} />
            <ListRow title="Hire date" value={formatDate(employee.hireDate)} />
            {endDate && <ListRow title="Last day" value={formatDate(endDate)} />}
            {salary !== undefined && (
                <ListRow
                    title={`Salary, ${currency}`}
                    value={salary === null ? EMPTY_TEXT : formatAmount(salary)}
                />
            )}
        </ListSection>
    );
};

export default EmployeeProfileSection;
