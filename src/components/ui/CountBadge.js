// A pill with the number of waiting items. It renders nothing for zero.
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import AppText from './AppText';

const CountBadge = ({ count }) =>
    count > 0 ? (
        <View style={styles.badge}>
            <AppText variant="column" tone="accent" isNumeric>
                {count}
            </AppText>
        </View>
    ) : null;

const styles = StyleSheet.create({
    badge: {
        backgroundColor: colors.accentTint,
        borderRadius: radii.xl,
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
    },
});

export default CountBadge;
