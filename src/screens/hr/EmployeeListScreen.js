import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
    ACTIVE_EMPLOYEES_QUERY,
    EMPLOYEES_WITHOUT_SALARY_QUERY,
} from '@firmstead/domain/hr/employees';
import EmployeeDetailPane from '../../components/hr/EmployeeDetailPane';
import { getEmployeeStatus } from '../../components/hr/statuses';
import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import DirectoryEntryPane from '../../components/talent/DirectoryEntryPane';
import InitialsAvatar from '../../components/ui/InitialsAvatar';
import SelectInput from '../../components/ui/SelectInput';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { usePermission } from '../../hooks/usePermission';
import { useStoredRecords } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';

const STATUS_VIEWS = [
    {
        value: 'active',
        label: 'Active',
        query: ACTIVE_EMPLOYEES_QUERY,
        emptyHint: 'People appear here once they’re hired or added by HR.',
    },
    {
        value: 'terminated',
        label: 'Terminated',
        query: { status: ['terminated'] },
        emptyHint: 'Nobody has left.',
    },
    { value: 'all', label: 'All' },
];

const NO_SALARY_VIEW = {
    value: 'no-salary',
    label: 'No salary',
    query: EMPLOYEES_WITHOUT_SALARY_QUERY,
    emptyHint: 'Nobody is missing a salary.',
};

const HIRE_DATE_COLUMN = {
    title: 'Hired',
    width: 108,
    sortField: 'hireDate',
    renderCell: ({ hireDate }) => formatDate(hireDate),
};

const buildColumns = (today, canReadProfile) => [
    {
        title: 'Name',
        flex: 1.6,
        sortField: 'name',
        renderCell: ({ name }) => <NameCell name={name} />,
    },
    {
        title: 'Job title',
        flex: 1.2,
        sortField: 'jobTitle',
        renderCell: ({ jobTitle }) => jobTitle,
    },
    { title: 'Department', sortField: 'department', renderCell: ({ department }) => department },
    ...(canReadProfile ? [HIRE_DATE_COLUMN] : []),
    {
        title: 'Status',
        width: 108,
        renderCell: (employee) => <StatusIndicator {...getEmployeeStatus(employee, today)} />,
    },
];

const useDepartmentOptions = () => {
    const departments = useStoredRecords('employees', { sort: 'department' }).map(
        ({ department }) => department,
    );
    return [...new Set(departments)].filter(Boolean).map((name) => ({ value: name, label: name }));
};

const EmployeeListScreen = () => {
    const { today } = useSession();
    const canReadProfile = usePermission('employees.readProfile');
    const canReadSalary = usePermission('employees.readSalary');
    const departmentOptions = useDepartmentOptions();
    const [department, setDepartment] = useState(null);

    const getRowProps = (employee) => ({
        leading: <InitialsAvatar name={employee.name} />,
        title: employee.name,
        subtitle: employee.jobTitle,
        status: employee.endDate && getEmployeeStatus(employee, today),
    });
    const departmentFilter = (department || departmentOptions.length > 0) && (
        <SelectInput
            label="Department"
            isLabelHidden
            placeholder="All departments"
            options={departmentOptions}
            value={department}
            text={department ?? undefined}
            onChange={setDepartment}
            isClearable
            style={styles.filter}
        />
    );

    return (
        <RecordBrowser
            resourceName="employees"
            title="Employees"
            addLabel="Add employee"
            emptyHint="Add the people who work here. They don’t need a sign-in."
            views={canReadSalary ? [...STATUS_VIEWS, NO_SALARY_VIEW] : STATUS_VIEWS}
            query={{ department: department ?? undefined }}
            filterControls={departmentFilter}
            columns={buildColumns(today, canReadProfile)}
            getRowProps={getRowProps}
            DetailPane={canReadProfile ? EmployeeDetailPane : DirectoryEntryPane}
        />
    );
};

const styles = StyleSheet.create({
    filter: { minWidth: 180 },
});

export default EmployeeListScreen;
