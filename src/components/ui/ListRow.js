// One row: `icon` or `leading`, `title` over `subtitle`, `value` over `status` over `badge`, then
// `trailing`. A disabled row does not dim its subtitle, which gives the reason.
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
    subtitleLineCount,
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
            <View style={containerProps.isDisabled && styles.dimmed}>
                <VectorIcon
                    name={icon}
                    color={isDestructive ? toneColors.danger.text : undefined}
                />
            </View>
        )}
        <View style={styles.body}>
            <AppText
                variant="emphasis"
                tone={isDestructive && 'danger'}
                // A row that opens nothing is the only place to read its title.
                numberOfLines={containerProps.onPress ? 2 : undefined}
                style={containerProps.isDisabled && styles.dimmed}
            >
                {title}
            </AppText>
            {subtitle ? (
                <AppText variant="secondary" numberOfLines={subtitleLineCount}>
                    {subtitle}
                </AppText>
            ) : null}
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
    summary: { alignItems: 'flex-end', gap: 1, maxWidth: '65%' },
    dimmed: { opacity: 0.5 },
    value: { maxWidth: '100%', textAlign: 'right' },
});

export default ListRow;
