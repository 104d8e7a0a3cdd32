// The resources that Home searches. `getRowProps(record, today)` gives a match's ListRow.
import { formatAmount } from '@firmstead/domain/money';
import { hasRolePermission } from '@firmstead/domain/permissions';
import { joinDetails } from '../../utils/textFormat';
import { getInvoiceStatus } from '../accounting/statuses';
import { getDealRowProps } from '../crm/dealDisplay';
import { getCandidateStatus } from '../talent/recruitingDisplay';
import InitialsAvatar from '../ui/InitialsAvatar';

const buildNameRowProps = (name, ...details) => ({
    leading: <InitialsAvatar name={name} />,
    title: name,
    subtitle: joinDetails(details),
});

export const SEARCH_SOURCES = {
    employees: {
        title: 'Employees',
        placeholderWord: 'people',
        getRowProps: ({ name, jobTitle, department, status }) =>
            buildNameRowProps(name, jobTitle, department, status === 'terminated' && 'Has left'),
    },
    customers: {
        title: 'Customers',
        placeholderWord: 'customers',
        getRowProps: ({ name, industry, archived }) =>
            buildNameRowProps(name, industry, archived && 'Archived'),
    },
    contacts: {
        title: 'Contacts',
        placeholderWord: 'people',
        getRowProps: ({ name, customerName, email }) =>
            buildNameRowProps(name, customerName, email),
    },
    deals: {
        title: 'Deals',
        getRowProps: getDealRowProps,
    },
    invoices: {
        title: 'Invoices',
        placeholderWord: 'invoices',
        getRowProps: (invoice, today) => ({
            title: invoice.number ?? 'Not issued yet',
            subtitle: invoice.customerName,
            value: formatAmount(invoice.total),
            status: getInvoiceStatus(invoice, today),
        }),
    },
    candidates: {
        title: 'Candidates',
        placeholderWord: 'people',
        getRowProps: (candidate) => ({
            ...buildNameRowProps(candidate.name, candidate.openingTitle),
            status: getCandidateStatus(candidate),
        }),
    },
};

/** Returns the search box's placeholder, or null for a role that may search nothing. */
export const getSearchPlaceholder = (membership) => {
    const words = Object.entries(SEARCH_SOURCES)
        .filter(([resourceName]) => hasRolePermission(membership, `${resourceName}.read`))
        .flatMap(([, { placeholderWord }]) => placeholderWord ?? []);
    return words.length > 0 ? `Search ${[...new Set(words)].join(', ')}` : null;
};
