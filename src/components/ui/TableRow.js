// One `row` under `columns`. `badge` goes under the first cell's content.
import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import RowContainer from './RowContainer';
import { getColumnStyle } from './tableColumns';

const CellContent = ({ column, row, textVariant }) => {
    const content = column.renderCell(row);
    return isValidElement(content) ? (
        content
    ) : (
        <AppText
            variant={textVariant}
            isNumeric={column.isNumeric}
            adjustsFontSizeToFit={column.isNumeric}
            numberOfLines={column.isNumeric ? 1 : 3}
            style={styles.text}
        >
            {content}
        </AppText>
    );
};

const TableRow = ({ columns, row, badge, textVariant, ...containerProps }) => (
    <RowContainer style={styles.row} {...containerProps}>
        {columns.map((column, index) => {
            const content = <CellContent column={column} row={row} textVariant={textVariant} />;
            return (
                <View key={column.title} style={[getColumnStyle(column), styles.cell]}>
                    {index === 0 && badge ? (
                        <View style={styles.badgeStack}>
                            <View style={styles.badgedContent}>{content}</View>
                            {badge}
                        </View>
                    ) : (
                        content
                    )}
                </View>
            );
        })}
    </RowContainer>
);

const styles = StyleSheet.create({
    row: { minHeight: 45 },
    cell: { gap: spacing.md },
    badgeStack: { alignItems: 'flex-start', flex: 1, gap: spacing.xs },
    badgedContent: {
        alignItems: 'center',
        alignSelf: 'stretch',
        flexDirection: 'row',
        gap: spacing.md,
    },
    text: { flexShrink: 1 },
});

export default TableRow;
