// Column titles. With `onSortChange`, a column that has a `sortField` sorts when pressed.
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import { getColumnStyle } from './tableColumns';
import VectorIcon from './VectorIcon';

const TableHeader = ({ columns, sort, onSortChange }) => {
    const renderTitle = (column) => {
        const { title, sortField } = column;
        const text = (
            <AppText
                variant="column"
                numberOfLines={2}
                style={[styles.title, column.isNumeric && styles.numericTitle]}
            >
                {title}
            </AppText>
        );
        if (!onSortChange || !sortField) {
            return (
                <View key={title} style={getColumnStyle(column)}>
                    {text}
                </View>
            );
        }
        return (
            <Pressable
                key={title}
                role="button"
                aria-label={`Sort by ${title}`}
                style={[getColumnStyle(column), styles.sortButton]}
                onPress={() => onSortChange(sort === sortField ? `-${sortField}` : sortField)}
            >
                {text}
                {sort === sortField && <VectorIcon name="arrow-up" size={14} />}
                {sort === `-${sortField}` && <VectorIcon name="arrow-down" size={14} />}
            </Pressable>
        );
    };
    return <View style={styles.header}>{columns.map(renderTitle)}</View>;
};

const styles = StyleSheet.create({
    header: {
        backgroundColor: colors.mutedSurface,
        flexDirection: 'row',
        gap: spacing.md,
        minHeight: 38,
        paddingHorizontal: spacing.lg,
    },
    title: { flexShrink: 1 },
    numericTitle: { textAlign: 'right' },
    sortButton: { gap: spacing.xs, minHeight: sizes.touchTarget },
});

export default TableHeader;
