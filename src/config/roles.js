// The roles in the user's words.

export const ROLE_OPTIONS = [
    {
        value: 'admin',
        label: 'Admin',
        description: 'Everything, including members and the firm’s settings.',
    },
    {
        value: 'hr',
        label: 'HR manager',
        description: 'Employees, salaries, attendance, leave and reviews. Can see goals.',
    },
    {
        value: 'accountant',
        label: 'Accountant',
        description: 'Books, invoices, budgets, reports and filings. Can add customers.',
    },
    {
        value: 'sales',
        label: 'Sales',
        description: 'Customers, deals and draft invoices. Can see payments, but not the books.',
    },
    {
        value: 'talent',
        label: 'Talent lead',
        description: 'Openings, candidates, hiring and training. Can see the staff directory.',
    },
    {
        value: 'executive',
        label: 'Executive',
        description: 'Goals and forecasts. Can see every module, but not salaries or members.',
    },
    {
        value: 'employee',
        label: 'Employee',
        description: 'Only their own attendance, leave, reviews, goals and training.',
    },
];

export const ROLE_LABELS = Object.fromEntries(
    ROLE_OPTIONS.map(({ value, label }) => [value, label]),
);
