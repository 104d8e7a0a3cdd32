// The white, centred column of the screens outside a workspace.
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import BrandMark from '../ui/BrandMark';

const AuthLayout = ({ title, subtitle, children }) => (
    <ScrollView
        style={styles.screen}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
    >
        <BrandMark size={48} />
        <View style={styles.heading}>
            <AppText variant="display" role="heading">
                {title}
            </AppText>
            <AppText tone="neutral">{subtitle}</AppText>
        </View>
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.surface },
    content: {
        alignSelf: 'center',
        flexGrow: 1,
        gap: spacing.lg,
        justifyContent: 'center',
        maxWidth: 420,
        padding: spacing.xl,
        paddingBottom: 96,
        width: '100%',
    },
    heading: { gap: spacing.xs, marginVertical: spacing.sm },
});

export default AuthLayout;
