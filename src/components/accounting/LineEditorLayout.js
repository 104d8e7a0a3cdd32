// One editable line of an entry or an invoice: `mainField`, two number fields, and Remove.
// On a narrow window the number fields move under `mainField`.
import { StyleSheet, View } from 'react-native';

import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { sizes, spacing } from '../../theme/tokens';
import ToolbarButton from '../ui/ToolbarButton';

const NUMBER_FIELD_WIDTH = 180;

/** The TableHeader columns that line up with a LineEditorLayout on a wide window. */
export const buildLineEditorColumns = (mainTitle, ...numberTitles) => [
    { title: mainTitle },
    ...numberTitles.map((title) => ({ title, width: NUMBER_FIELD_WIDTH, isNumeric: true })),
    { title: '', width: sizes.touchTarget },
];

const LineEditorLayout = ({
    mainField,
    firstNumberField,
    secondNumberField,
    removeLabel,
    onRemove,
}) => {
    const { isNarrow } = useWindowSizeClass();
    const removeButton = onRemove && (
        <ToolbarButton icon="close" label={removeLabel} onPress={onRemove} />
    );
    const numberStyle = isNarrow ? styles.flexible : styles.numberField;

    return (
        <View style={[styles.line, isNarrow ? styles.narrowLine : styles.row]}>
            <View style={[styles.mainField, !isNarrow && styles.flexible]}>
                <View style={styles.flexible}>{mainField}</View>
                {isNarrow && removeButton}
            </View>
            <View style={styles.row}>
                <View style={numberStyle}>{firstNumberField}</View>
                <View style={numberStyle}>{secondNumberField}</View>
                {!isNarrow && <View style={styles.removeButton}>{removeButton}</View>}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    line: {
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingVertical: spacing.sm,
    },
    row: { flexDirection: 'row', gap: spacing.md },
    flexible: { flex: 1 },
    narrowLine: { paddingRight: spacing.lg },
    mainField: { flexDirection: 'row' },
    numberField: { width: NUMBER_FIELD_WIDTH },
    removeButton: { width: sizes.touchTarget },
});

export default LineEditorLayout;
