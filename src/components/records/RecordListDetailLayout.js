// A record's detail pane that ends in a long list. The header and `children` scroll with the
// virtualized `rows`, which form one panel, or one for each `getGroupTitle(row)`.
import { StyleSheet, View } from 'react-native';

import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, radii, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import LoadBoundary from '../ui/LoadBoundary';
import RowSeparator from '../ui/RowSeparator';
import VirtualList from '../ui/VirtualList';
import RecordActions from './RecordActions';
import RecordHeader from './RecordHeader';

const RecordListDetailLayout = ({
    resourceName,
    record,
    title,
    subtitle,
    status,
    onEdit,
    menuItems,
    rows,
    renderRow,
    getGroupTitle = () => null,
    loadState,
    emptyMessage,
    footer,
    children,
}) => {
    const { isCompact } = useWindowSizeClass();

    const renderGroupedRow = (row, index) => {
        const groupTitle = getGroupTitle(row);
        const isInGroup = (otherRow) => Boolean(otherRow) && getGroupTitle(otherRow) === groupTitle;
        const isFirst = !isInGroup(rows[index - 1]);
        const isLast = !isInGroup(rows[index + 1]);
        return (
            <View>
                {isFirst && groupTitle && (
                    <AppText variant="label" role="heading" style={styles.groupTitle}>
                        {groupTitle}
                    </AppText>
                )}
                <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
                    {!isFirst && <RowSeparator />}
                    {renderRow(row)}
                </View>
            </View>
        );
    };

    const actions = (
        <RecordActions
            resourceName={resourceName}
            record={record}
            onEdit={onEdit}
            menuItems={menuItems}
        />
    );
    const header = (
        <View style={styles.header}>
            <RecordHeader record={record} title={title} status={status} actions={actions}>
                <AppText variant="secondary">{subtitle}</AppText>
            </RecordHeader>
            {children}
        </View>
    );

    return (
        <>
            <VirtualList
                rows={rows}
                renderRow={renderGroupedRow}
                loadState={loadState}
                contentContainerStyle={isCompact ? styles.compactContent : styles.content}
                ItemSeparatorComponent={null}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <LoadBoundary loadState={loadState}>{emptyMessage}</LoadBoundary>
                }
            />
            {footer}
        </>
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.xl, paddingTop: 20 },
    compactContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    header: { gap: spacing.lg, paddingBottom: spacing.lg },
    groupTitle: { paddingBottom: 6, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
    row: {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        overflow: 'hidden',
    },
    firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, borderTopWidth: 1 },
    lastRow: {
        borderBottomLeftRadius: radii.lg,
        borderBottomRightRadius: radii.lg,
        borderBottomWidth: 1,
        marginBottom: spacing.lg,
    },
});

export default RecordListDetailLayout;
