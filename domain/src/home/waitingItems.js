// What can wait for a member. The server counts each item's list, and Home opens that same list.
//
//   resourceName, buildQuery   The list. `buildQuery` receives { today, employeeId }.
//   permission                 The role that acts on it. Without one, any member linked to an employee.
//   routeName, view            The screen that shows it. `subsetLabel` explains a narrower query.
//   amountField                The field that `amount` sums.
//   previewSort                The order whose `firstRecord` Home describes.
//   needsOtherManager          The member's own records are excluded while another manager exists.
import { UNPAID_INVOICE_STATUSES } from '../accounting/invoices.js';
import { UNFILED_OBLIGATION_STATUSES } from '../accounting/obligations.js';
import { UNINVOICED_DEALS_QUERY } from '../crm/deals.js';
import { addCalendarDays } from '../dates.js';
import { EMPLOYEES_WITHOUT_SALARY_QUERY } from '../hr/employees.js';
import { hasRolePermission } from '../permissions.js';
import { buildDueAssignmentsQuery } from '../talent/training.js';

const DAYS_PER_WEEK = 7;

export const WAITING_ITEMS = [
    {
        name: 'reviewsToAcknowledge',
        resourceName: 'reviews',
        buildQuery: ({ employeeId }) => ({ employeeId, status: ['submitted'] }),
        routeName: 'MyReviews',
        view: 'to-acknowledge',
        previewSort: 'createdAt',
    },
    {
        name: 'ownTrainingDue',
        resourceName: 'assignments',
        buildQuery: ({ employeeId, today }) => ({ employeeId, ...buildDueAssignmentsQuery(today) }),
        routeName: 'MyTraining',
        view: 'due',
        previewSort: 'createdAt',
    },
    {
        name: 'leaveToApprove',
        resourceName: 'leave-requests',
        buildQuery: () => ({ status: ['pending'] }),
        permission: 'leave-requests.update',
        needsOtherManager: true,
        routeName: 'Leave',
        view: 'pending',
        previewSort: 'createdAt',
    },
    {
        name: 'missedClockOuts',
        resourceName: 'attendance',
        buildQuery: () => ({ isClockOutMissed: true }),
        permission: 'attendance.update',
        routeName: 'Attendance',
        view: 'missed-clock-outs',
        previewSort: '-clockIn',
    },
    {
        name: 'reviewsToWrite',
        resourceName: 'reviews',
        buildQuery: () => ({ status: ['draft'] }),
        permission: 'reviews.update',
        routeName: 'Reviews',
        view: 'to-write',
        previewSort: 'createdAt',
    },
    {
        name: 'hiresWithoutSalary',
        resourceName: 'employees',
        buildQuery: () => EMPLOYEES_WITHOUT_SALARY_QUERY,
        permission: 'employees.readSalary',
        routeName: 'Employees',
        view: 'no-salary',
        previewSort: '-hireDate',
    },
    {
        name: 'draftInvoices',
        resourceName: 'invoices',
        buildQuery: () => ({ status: ['draft'] }),
        permission: 'invoices.post',
        routeName: 'Invoices',
        view: 'draft',
        amountField: 'total',
    },
    {
        name: 'overdueInvoices',
        resourceName: 'invoices',
        buildQuery: ({ today }) => ({
            status: UNPAID_INVOICE_STATUSES,
            dueTo: addCalendarDays(today, -1),
        }),
        permission: 'invoices.update',
        routeName: 'Invoices',
        view: 'overdue',
        amountField: 'balance',
    },
    {
        name: 'filingsDue',
        resourceName: 'obligations',
        buildQuery: ({ today }) => ({
            status: UNFILED_OBLIGATION_STATUSES,
            dueTo: addCalendarDays(today, DAYS_PER_WEEK),
        }),
        permission: 'obligations.update',
        routeName: 'Compliance',
        view: 'unfiled',
        subsetLabel: 'Overdue or due within a week',
        previewSort: 'dueDate',
    },
    {
        name: 'dealsToInvoice',
        resourceName: 'deals',
        buildQuery: () => UNINVOICED_DEALS_QUERY,
        permission: 'deals.update',
        routeName: 'DealList',
        view: 'uninvoiced',
        amountField: 'value',
    },
    {
        name: 'staffTrainingDue',
        resourceName: 'assignments',
        buildQuery: ({ today }) => buildDueAssignmentsQuery(today),
        permission: 'assignments.update',
        routeName: 'Assignments',
        view: 'due',
        previewSort: 'createdAt',
    },
];

export const listAllowedWaitingItems = (membership) =>
    WAITING_ITEMS.filter(({ permission }) =>
        permission ? hasRolePermission(membership, permission) : membership.employeeId,
    );
