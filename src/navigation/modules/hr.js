import EmployeeFormDialog from '../../components/hr/EmployeeFormDialog';

export const hrModule = {
    label: 'HR',
    icon: 'account-group-outline',
    sections: [],
    recordForms: { employees: { dialog: EmployeeFormDialog } },
};
