// A screen's toolbar above its content. `leading` replaces the Back button.
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrameContext } from '../../context/ScreenFrameContext';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import ToolbarButton from './ToolbarButton';

const ScreenLayout = ({ title, leading, actions, onBack, children }) => {
    const frame = useContext(ScreenFrameContext);
    const goBack = onBack ?? frame.onBack;
    return (
        <View style={styles.screen}>
            <View style={[styles.toolbar, goBack && styles.toolbarWithBack]}>
                {leading ??
                    (goBack && <ToolbarButton icon="arrow-left" label="Back" onPress={goBack} />)}
                <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                {actions}
            </View>
            {frame.subheader}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    toolbar: {
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
        flexDirection: 'row',
        gap: spacing.sm,
        minHeight: sizes.toolbar,
        paddingLeft: 20,
        paddingRight: spacing.lg,
    },
    toolbarWithBack: { paddingLeft: spacing.xs },
    title: { flex: 1 },
});

export default ScreenLayout;
