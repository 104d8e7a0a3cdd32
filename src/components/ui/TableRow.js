// One `row` under `columns`. `badge` follows the first cell.
import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import RowContainer from './RowContainer';
import { getColumnStyle } from './tableColumns';

const TableRow = ({ columns, row, badge, textVariant, ...containerProps }) => (
    <RowContainer style={styles.row} {...containerProps}>
        {columns.map((column, index) => {
            const content = column.renderCell(row);
            return (
                <View key={column.title} style={[getColumnStyle(column), styles.cell]}>
                    {isValidElement(content) ? (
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
                    )}
                    {index === 0 && badge}
                </View>
            );
        })}
    </RowContainer>
);

const styles = StyleSheet.create({
    row: { minHeight: 45 },
    cell: { gap: spacing.md },
    text: { flexShrink: 1 },
});

export default TableRow;
