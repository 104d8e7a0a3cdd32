// A labelled amount under a table's last column.
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '@firmstead/domain/money';
import { spacing } from '../../../theme/tokens';
import AppText from '../../ui/AppText';

const TotalRow = ({ label, amount, isStrong }) => (
    <View accessible aria-label={`${label}: ${formatAmount(amount)}`} style={styles.row}>
        <AppText variant={isStrong ? 'strong' : 'secondary'}>{label}</AppText>
        <AppText variant={isStrong ? 'strong' : 'body'} isNumeric style={styles.amount}>
            {formatAmount(amount)}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: spacing.md,
        justifyContent: 'flex-end',
        minHeight: 45,
        paddingHorizontal: spacing.lg,
    },
    amount: { minWidth: 140, textAlign: 'right' },
});

export default TotalRow;
