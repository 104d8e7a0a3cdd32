// What an empty, unmatched or failed view says, and the button that helps.
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import ActionButton from './ActionButton';
import AppText from './AppText';
import VectorIcon from './VectorIcon';

const EmptyListMessage = ({
    icon = 'inbox-outline',
    message = 'Nothing is here right now.',
    actionLabel,
    onAction,
    children,
}) => (
    <View style={styles.container}>
        <VectorIcon name={icon} size={32} color={colors.faintIcon} />
        <AppText tone="neutral" style={styles.message}>
            {message}
        </AppText>
        {onAction && <ActionButton label={actionLabel} variant="secondary" onPress={onAction} />}
        {children}
    </View>
);

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.xl,
        paddingVertical: 48,
    },
    message: { maxWidth: 440, textAlign: 'center', width: '100%' },
});

export default EmptyListMessage;
