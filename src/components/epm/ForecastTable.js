// The forecast rows that have `field`, 'actual' or 'forecast', each against its budget.
import { StyleSheet } from 'react-native';

import { formatAmount } from '@firmstead/domain/money';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import TableHeader from '../ui/TableHeader';
import TableRow from '../ui/TableRow';
import { formatMonth } from './forecastRows';

const TONES_BY_OUTCOME = { favourable: 'success', unfavourable: 'danger' };

const hasBudget = (row) => 'budget' in row;

const formatVariance = ({ variance }) => `${variance > 0 ? '+' : ''}${formatAmount(variance)}`;

const buildColumns = (title, field) => [
    { title: 'Month', renderCell: ({ month }) => formatMonth(month) },
    { title, isNumeric: true, renderCell: (row) => formatAmount(row[field]) },
    {
        title: 'Budget',
        isNumeric: true,
        renderCell: (row) => (hasBudget(row) ? formatAmount(row.budget) : '–'),
    },
    {
        title: 'Difference',
        isNumeric: true,
        renderCell: (row) => (
            <AppText
                isNumeric
                tone={TONES_BY_OUTCOME[row.outcome]}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.variance}
            >
                {hasBudget(row) ? formatVariance(row) : '–'}
            </AppText>
        ),
    },
];

const ForecastTable = ({ title, field, rows }) => {
    const { isCompact } = useWindowSizeClass();
    const fieldRows = rows.filter((row) => field in row);

    if (isCompact) {
        return (
            <ListSection title={title}>
                {fieldRows.map((row) => (
                    <ListRow
                        key={row.month}
                        title={formatMonth(row.month)}
                        subtitle={
                            hasBudget(row) ? `Budget ${formatAmount(row.budget)}` : 'No budget'
                        }
                        value={formatAmount(row[field])}
                        status={
                            hasBudget(row) && {
                                label: formatVariance(row),
                                tone: TONES_BY_OUTCOME[row.outcome],
                            }
                        }
                    />
                ))}
            </ListSection>
        );
    }
    const columns = buildColumns(title, field);
    return (
        <ListSection>
            <TableHeader columns={columns} />
            {fieldRows.map((row) => (
                <TableRow key={row.month} columns={columns} row={row} />
            ))}
        </ListSection>
    );
};

const styles = StyleSheet.create({
    variance: { flexShrink: 1 },
});

export default ForecastTable;
