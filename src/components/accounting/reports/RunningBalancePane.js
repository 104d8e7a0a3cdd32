// A period's `movements` with their running balance. `report` is the result of a data hook.
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '@firmstead/domain/money';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { formatDate } from '../../../utils/dateDisplay';
import { formatNonZeroAmount } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/textFormat';
import AppText from '../../ui/AppText';
import EmptyListMessage from '../../ui/EmptyListMessage';
import ListPane from '../../ui/ListPane';
import ListRow from '../../ui/ListRow';
import LoadBoundary from '../../ui/LoadBoundary';
import MetricPanel from '../../ui/MetricPanel';
import TableHeader from '../../ui/TableHeader';
import TableRow from '../../ui/TableRow';
import VirtualList from '../../ui/VirtualList';
import { AMOUNT_COLUMN, isLargeAmount } from '../amountColumn';
import ControlStack from './ControlStack';
import PeriodControls from './PeriodControls';

const NARROW_AMOUNT_COLUMN = { ...AMOUNT_COLUMN, width: 124 };

// A balance also needs room for a minus sign.
const WIDE_AMOUNT_COLUMN = { ...AMOUNT_COLUMN, width: 160 };

const hasLargeAmount = ({ debit, credit, balance }) => [debit, credit, balance].some(isLargeAmount);

const buildColumns = ([debitTitle, creditTitle], amountColumn) => [
    { title: 'Date', width: 100, renderCell: ({ date }) => formatDate(date) },
    { title: 'Reference', width: 92, renderCell: ({ reference }) => reference },
    { title: 'Details', renderCell: ({ description }) => description },
    { ...amountColumn, title: debitTitle, renderCell: ({ debit }) => formatNonZeroAmount(debit) },
    {
        ...amountColumn,
        title: creditTitle,
        renderCell: ({ credit }) => formatNonZeroAmount(credit),
    },
    { ...amountColumn, title: 'Balance', renderCell: ({ balance }) => formatAmount(balance) },
];

const buildMetrics = ({ openingBalance, closingBalance }) => [
    { label: 'Opening balance', value: formatAmount(openingBalance) },
    { label: 'Change', value: formatAmount(closingBalance - openingBalance) },
    { label: 'Closing balance', value: formatAmount(closingBalance) },
];

const MovementListRow = ({ movement, onPress }) => (
    <ListRow
        title={movement.description}
        subtitle={joinDetails([formatDate(movement.date), movement.reference])}
        trailing={
            <View style={styles.amounts}>
                <AppText isNumeric>
                    {movement.debit
                        ? `${formatAmount(movement.debit)} Dr`
                        : `${formatAmount(movement.credit)} Cr`}
                </AppText>
                <AppText variant="secondary" isNumeric>
                    Balance {formatAmount(movement.balance)}
                </AppText>
            </View>
        }
        hasChevron={false}
        onPress={onPress}
    />
);

const RunningBalancePane = ({ report, movements, sideTitles, period, onPeriodChange }) => {
    const { isCompact, isExpanded } = useWindowSizeClass();
    const { getRecordLink } = useRecordNavigation();
    const amountColumn = movements.some(hasLargeAmount) ? WIDE_AMOUNT_COLUMN : NARROW_AMOUNT_COLUMN;
    const columns = buildColumns(sideTitles, amountColumn);

    const renderMovement = (movement) => {
        const onPress = getRecordLink(movement.resourceName, movement.recordId);
        return isExpanded ? (
            <TableRow columns={columns} row={movement} onPress={onPress} />
        ) : (
            <MovementListRow movement={movement} onPress={onPress} />
        );
    };
    const controls = (
        <ControlStack>
            <PeriodControls period={period} onChange={onPeriodChange} />
            {report.data && (
                <MetricPanel metrics={buildMetrics(report.data).slice(isCompact ? 1 : 0)} />
            )}
        </ControlStack>
    );

    return (
        <ListPane controls={controls} isNarrow={isCompact}>
            <LoadBoundary loadState={report}>
                {isExpanded && movements.length > 0 && <TableHeader columns={columns} />}
                <VirtualList
                    rows={movements}
                    renderRow={renderMovement}
                    loadState={report}
                    ListEmptyComponent={
                        <EmptyListMessage message="Nothing was posted in this period. Try a longer one." />
                    }
                />
            </LoadBoundary>
        </ListPane>
    );
};

const styles = StyleSheet.create({
    amounts: { alignItems: 'flex-end', gap: 1 },
});

export default RunningBalancePane;
