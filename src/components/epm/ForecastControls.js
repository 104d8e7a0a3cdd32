// Chooses the account group, a { value, label, query }, and the number of months ahead.
import { StyleSheet, View } from 'react-native';

import { getAccountTitle } from '@firmstead/domain/accounting/accounts';
import { MAX_FORECAST_MONTH_COUNT } from '@firmstead/domain/epm/forecast';
import { flattenTree } from '@firmstead/domain/trees';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import FieldLayout from '../ui/FieldLayout';
import { inputStyles } from '../ui/inputStyles';
import SelectInput from '../ui/SelectInput';
import ToolbarButton from '../ui/ToolbarButton';

export const ACCOUNT_TYPE_GROUPS = [
    { value: 'income', label: 'All income', query: { accountType: 'income' } },
    { value: 'expense', label: 'All expenses', query: { accountType: 'expense' } },
];

const buildAccountGroup = (account) => ({
    value: account.id,
    label: getAccountTitle(account),
    description: account.hasChildren && 'With its subaccounts',
    query: { accountId: account.id },
});

const ForecastControls = ({ group, onGroupChange, monthCount, onMonthCountChange }) => {
    const {
        records: accounts,
        error,
        refreshData,
    } = useCompleteRecordList('accounts', {
        type: ['income', 'expense'],
        archived: false,
    });
    const groups = [...ACCOUNT_TYPE_GROUPS, ...flattenTree(accounts).map(buildAccountGroup)];

    return (
        <>
            <View style={styles.controls}>
                <SelectInput
                    label="Account group"
                    options={groups}
                    value={group.value}
                    onChange={(value) =>
                        onGroupChange(groups.find((option) => option.value === value))
                    }
                    style={styles.group}
                />
                <FieldLayout label="Months ahead">
                    <View style={inputStyles.box}>
                        <ToolbarButton
                            icon="minus"
                            label="Fewer months"
                            isDisabled={monthCount === 1}
                            onPress={() => onMonthCountChange(monthCount - 1)}
                        />
                        <AppText
                            variant="strong"
                            isNumeric
                            aria-label={`Months ahead: ${monthCount}`}
                            aria-live="polite"
                            style={styles.monthCount}
                        >
                            {monthCount}
                        </AppText>
                        <ToolbarButton
                            icon="plus"
                            label="More months"
                            isDisabled={monthCount === MAX_FORECAST_MONTH_COUNT}
                            onPress={() => onMonthCountChange(monthCount + 1)}
                        />
                    </View>
                </FieldLayout>
            </View>
            {error && (
                <Banner
                    tone="warning"
                    message="The accounts couldn’t be loaded, so only the totals can be chosen."
                    actionLabel="Retry"
                    onAction={refreshData}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', gap: spacing.lg },
    group: { flex: 1, maxWidth: 280 },
    monthCount: { minWidth: 40, textAlign: 'center' },
});

export default ForecastControls;
