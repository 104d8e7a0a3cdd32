// The demo firm's people. Each demo login is linked to the employee of the same name.
import { addCalendarDays, addCalendarMonths } from '@firmstead/domain/dates';
import { MINOR_UNITS_PER_UNIT } from '@firmstead/domain/money';
import { createEmployee } from '../../server/src/modules/hr/employees.service.js';
import { membershipRepository } from '../../server/src/modules/organization/memberships.repository.js';
import { updateMembership } from '../../server/src/modules/organization/memberships.service.js';
import { buildPhone } from './contactDetails.js';

// Each row is [name, jobTitle, salary, months since hire, months since leaving?]. A department's
// first employee manages the others, and reports to the first employee of the first department.
const EMPLOYEES_BY_DEPARTMENT = {
    Management: [
        ['Nadia Rahman', 'Managing director', 240_000, 96],
        ['Imran Karim', 'Operations director', 210_000, 84],
    ],
    People: [
        ['Shirin Alam', 'HR manager', 95_000, 61],
        ['Rumana Islam', 'Recruiter', 58_000, 33],
        ['Mitu Akter', 'Office assistant', 24_000, 14],
    ],
    Finance: [
        ['Bina Sarkar', 'Accountant', 88_000, 70],
        ['Sabbir Hossain', 'Accounts assistant', 36_000, 22],
    ],
    Sales: [
        ['Tanvir Ahmed', 'Sales manager', 98_000, 52],
        ['Leila Mahmud', 'Estimator', 64_000, 29],
        ['Omar Faruk', 'Bid coordinator', 45_000, 40, 7],
    ],
    Projects: [
        ['Farid Khan', 'Project manager', 130_000, 77],
        ['Arif Hasan', 'Site engineer', 62_000, 38],
        ['Maya Noor', 'Safety officer', 54_000, 27],
        ['Nusrat Jahan', 'Architect', 85_000, 45],
        ['Rafiq Uddin', 'Surveyor', 48_000, 31],
        ['Tania Haque', 'Site engineer', 56_000, 5],
    ],
    'Site crew': [
        ['Dipu Chowdhury', 'Foreman', 46_000, 88],
        ['Jamal Uddin', 'Crane operator', 38_000, 58],
        ['Kamal Mia', 'Mason', 28_000, 49],
        ['Liton Das', 'Electrician', 34_000, 36],
        ['Habib Sheikh', 'Carpenter', 29_000, 25],
        ['Polash Roy', 'Steel fixer', 27_000, 11],
        ['Sumon Barua', 'Plumber', 30_000, 43, 3],
    ],
    Supply: [
        ['Yasmin Sultana', 'Procurement lead', 72_000, 47],
        ['Zahid Talukder', 'Storekeeper', 31_000, 20],
        ['Emon Biswas', 'Driver', null, 1],
    ],
};

const buildEmployee = ({ today, random }, row) => {
    const [name, jobTitle, salary, hiredMonthCount, leftMonthCount] = row;
    const pickPastDate = (monthCount) =>
        addCalendarDays(addCalendarMonths(today, -monthCount), random.getInteger(0, 20));
    return {
        name,
        jobTitle,
        salary: salary && salary * MINOR_UNITS_PER_UNIT,
        hireDate: pickPastDate(hiredMonthCount),
        endDate: leftMonthCount ? pickPastDate(leftMonthCount) : null,
        phone: buildPhone(random),
    };
};

const createEmployees = async (context, demo) => {
    const employees = [];
    for (const [department, rows] of Object.entries(EMPLOYEES_BY_DEPARTMENT)) {
        for (const row of rows) {
            const manager =
                employees.find((employee) => employee.department === department) ?? employees[0];
            const input = { ...buildEmployee(demo, row), department, managerId: manager?.id };
            employees.push(await createEmployee(context, input));
        }
    }
    return employees;
};

/** Returns `employees`, terminated ones included, and the employee of each demo login's role. */
export const seedEmployees = (demo) =>
    demo.runAsRole('admin', demo.today, async (context) => {
        const employees = await createEmployees(context, demo);
        const employeesByRole = {};
        for (const membership of await membershipRepository.findRecords(context)) {
            const employee = employees.find(({ name }) => name === membership.userName);
            await updateMembership(context, membership, { employeeId: employee.id });
            employeesByRole[membership.role] = employee;
        }
        return { employees, employeesByRole };
    });
