// The first records as they will be saved: a table, or grouped rows in a narrow pane.
import { View } from 'react-native';

import { ACCOUNT_TYPE_LABELS } from '@firmstead/domain/accounting/accounts';
import { formatAmount } from '@firmstead/domain/money';
import { formatPhone } from '@firmstead/domain/phones';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatDate } from '../../utils/dateDisplay';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import RowSeparator from '../ui/RowSeparator';
import TableHeader from '../ui/TableHeader';
import TableRow from '../ui/TableRow';

const buildColumn = (title, field, { formatValue = String, ...layout } = {}) => ({
    title,
    renderCell: (row) => (row[field] ? formatValue(row[field]) : ''),
    ...layout,
});

const AMOUNT = { formatValue: formatAmount, isNumeric: true, minWidth: 144 };
const DATE = { formatValue: formatDate, width: 100 };
const PHONE = { formatValue: formatPhone, width: 150 };
const WIDE = { flex: 2.5 };
const SIDE_COLUMNS = [
    buildColumn('Debit', 'debit', AMOUNT),
    buildColumn('Credit', 'credit', AMOUNT),
];

const COLUMNS_BY_RESOURCE = {
    customers: [
        buildColumn('Customer', 'name'),
        buildColumn('Address', 'address', {
            formatValue: (text) => text.replace(/\n/g, ', '),
            flex: 1.4,
        }),
        buildColumn('Contact', 'contactName'),
        buildColumn('E-mail', 'email', { flex: 1.4 }),
        buildColumn('Phone', 'phone', PHONE),
    ],
    employees: [
        buildColumn('Name', 'name'),
        buildColumn('Job title', 'jobTitle'),
        buildColumn('Hired', 'hireDate', DATE),
        buildColumn('Manager', 'managerName'),
        buildColumn('Phone', 'phone', PHONE),
        buildColumn('Salary', 'salary', AMOUNT),
    ],
    accounts: [
        buildColumn('Account', 'name', WIDE),
        buildColumn('Code', 'code', { width: 72 }),
        buildColumn('Type', 'type', {
            formatValue: (type) => ACCOUNT_TYPE_LABELS[type],
            width: 80,
        }),
        ...SIDE_COLUMNS,
    ],
    journal: [
        buildColumn('Date', 'date', DATE),
        buildColumn('Memo', 'memo', WIDE),
        buildColumn('Account', 'account', WIDE),
        ...SIDE_COLUMNS,
    ],
    invoices: [
        buildColumn('Number', 'number', { flex: 1.6 }),
        buildColumn('Customer', 'buyerName', WIDE),
        buildColumn('Issued', 'issueDate', DATE),
        buildColumn('Due', 'dueDate', DATE),
        buildColumn('Owed', 'total', AMOUNT),
    ],
};

const describeRow = (row, columns) =>
    columns
        .filter(({ renderCell }) => renderCell(row))
        .map(({ title, renderCell }) => `${title}: ${renderCell(row)}`)
        .join('\n');

const PreviewTable = ({ resourceName, rows }) => {
    const { isNarrow } = useWindowSizeClass();
    const columns = COLUMNS_BY_RESOURCE[resourceName].filter(({ renderCell }) =>
        rows.some(renderCell),
    );
    const [firstColumn, ...otherColumns] = columns;
    return (
        <ListSection title="How the first rows will be saved">
            {isNarrow ? (
                rows.map((row, index) => (
                    <ListRow
                        key={index}
                        title={firstColumn.renderCell(row)}
                        subtitle={describeRow(row, otherColumns)}
                    />
                ))
            ) : (
                <View>
                    <TableHeader columns={columns} />
                    {rows.map((row, index) => (
                        <View key={index}>
                            {index > 0 && <RowSeparator />}
                            <TableRow columns={columns} row={row} />
                        </View>
                    ))}
                </View>
            )}
        </ListSection>
    );
};

export default PreviewTable;
