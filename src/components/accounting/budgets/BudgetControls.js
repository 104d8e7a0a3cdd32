// Chooses the Budgets screen's view and fiscal year. `children` are the view's own fields.
import { StyleSheet, View } from 'react-native';

import { formatFiscalYear, getFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import { useSession } from '../../../hooks/useSession';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { spacing } from '../../../theme/tokens';
import FieldRow from '../../ui/FieldRow';
import SegmentedControl from '../../ui/SegmentedControl';
import SelectInput from '../../ui/SelectInput';

const VIEWS = [
    { value: 'budget', label: 'Budget' },
    { value: 'variance', label: 'Variance' },
];
const FUTURE_YEAR_COUNT = 2;
const SELECTABLE_YEAR_COUNT = 12;

const buildYearOptions = (today, fiscalStartMonth) =>
    Array.from({ length: SELECTABLE_YEAR_COUNT }, (_, index) => {
        const value = getFiscalYear(today, fiscalStartMonth) + FUTURE_YEAR_COUNT - index;
        return { value, label: formatFiscalYear(value, fiscalStartMonth) };
    });

const BudgetControls = ({ view, fiscalYear, onChange, children }) => {
    const { organization, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const groupStyle = isCompact ? styles.compactGroup : styles.group;

    return (
        <View style={styles.controls}>
            <View style={groupStyle}>
                <FieldRow>
                    <SegmentedControl
                        options={VIEWS}
                        value={view}
                        onChange={(value) => onChange({ view: value })}
                        style={styles.views}
                    />
                    <SelectInput
                        label="Fiscal year"
                        isLabelHidden
                        options={buildYearOptions(today, organization.fiscalStartMonth)}
                        value={fiscalYear}
                        onChange={(value) => onChange({ fiscalYear: value })}
                    />
                </FieldRow>
            </View>
            {children && <View style={groupStyle}>{children}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    group: { width: 340 },
    compactGroup: { width: '100%' },
    views: { flexGrow: 1 },
});

export default BudgetControls;
