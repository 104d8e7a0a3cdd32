// One row: `icon` or `leading`, `title` over `subtitle`, `value` over `status` over `badge`, then
// `trailing`.
import { StyleSheet, View } from 'react-native';

import { colors, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import RowContainer from './RowContainer';
import StatusIndicator from './StatusIndicator';
import VectorIcon from './VectorIcon';

const ListRow = ({
    icon,
    leading,
    title,
    subtitle,
    value,
    status,
    badge,
    trailing,
    isDestructive,
    hasChevron = true,
    ...containerProps
}) => (
    <RowContainer {...containerProps}>
        {leading}
        {icon && (
            <VectorIcon name={icon} color={isDestructive ? toneColors.danger.text : undefined} />
        )}
        <View style={styles.body}>
            <AppText variant="emphasis" tone={isDestructive && 'danger'} numberOfLines={2}>
                {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
        {value !== undefined || status ? (
            <View style={styles.summary}>
                {value !== undefined && (
                    <AppText isNumeric style={styles.value}>
                        {value}
                    </AppText>
                )}
                {status && <StatusIndicator {...status} />}
                {badge}
            </View>
        ) : (
            badge
        )}
        {trailing}
        {hasChevron && containerProps.onPress && (
            <VectorIcon name="chevron-right" color={colors.faintIcon} />
        )}
    </RowContainer>
);

const styles = StyleSheet.create({
    body: { flex: 1, gap: 1 },
    summary: { alignItems: 'flex-end', gap: 1, maxWidth: '60%' },
    value: { textAlign: 'right' },
});

export default ListRow;
