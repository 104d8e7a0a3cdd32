import { buildCrudPermissions, OWN_RECORDS } from '../roles.js';

const HR_ACCESS = { writers: ['hr'], readers: ['executive', OWN_RECORDS] };

export const hrPermissions = {
    ...buildCrudPermissions('employees', {
        writers: ['hr'],
        readers: ['talent', 'executive', OWN_RECORDS],
    }),
    'employees.readProfile': ['hr', 'executive'],
    'employees.readSalary': ['hr'],
    ...buildCrudPermissions('attendance', HR_ACCESS),
    'attendance.create': ['hr', OWN_RECORDS],
    'attendance.update': ['hr', OWN_RECORDS],
    'timesheet.read': ['hr', 'executive'],
    ...buildCrudPermissions('holidays', HR_ACCESS),
    ...buildCrudPermissions('leave-types', HR_ACCESS),
    'leave-requests.read': ['hr', 'executive', OWN_RECORDS],
    'leave-requests.create': ['hr', OWN_RECORDS],
    'leave-requests.update': ['hr', OWN_RECORDS],
    'leave-adjustments.read': ['hr', 'executive', OWN_RECORDS],
    'leave-adjustments.create': ['hr'],
    'leave-adjustments.delete': ['hr'],
    ...buildCrudPermissions('review-cycles', { writers: ['hr'], readers: ['executive'] }),
    ...buildCrudPermissions('reviews', HR_ACCESS),
    'reviews.update': ['hr', OWN_RECORDS],
};
