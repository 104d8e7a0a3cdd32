import { StyleSheet, View } from 'react-native';

import { fonts, radii, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import VectorIcon from './VectorIcon';

const Badge = ({ label, icon, tone = 'neutral' }) => (
    <View style={[styles.badge, { backgroundColor: toneColors[tone].tint }]}>
        {icon && <VectorIcon name={icon} size={13} color={toneColors[tone].text} />}
        <AppText variant="caption" tone={tone} style={styles.label}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    badge: {
        alignItems: 'center',
        borderRadius: radii.sm,
        flexDirection: 'row',
        gap: spacing.xs,
        paddingHorizontal: 7,
        paddingVertical: 2,
    },
    label: { fontFamily: fonts.medium },
});

export default Badge;
