// Chooses the Budgets screen's view and fiscal year. `children` are the view's own fields.
import { StyleSheet, View } from 'react-native';

import { formatFiscalYear, getFiscalYear } from '@firmstead/domain/accounting/fiscalYears';
import { useFontScale } from '../../../hooks/useFontScale';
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
const GROUP_WIDTH = 340;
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
    const fontScale = useFontScale();
    const groupStyle = { width: isCompact ? '100%' : GROUP_WIDTH * fontScale };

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
    views: { flexGrow: 1 },
});

export default BudgetControls;
