// Gives each screen its Back button, its module's section tabs and the sync banners.
import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import SyncBanner from '../components/sync/SyncBanner';
import SegmentedControl from '../components/ui/SegmentedControl';
import { LoadFailureProvider } from '../context/LoadFailureContext';
import { useModules } from '../context/ModulesContext';
import { ScreenFrameContext } from '../context/ScreenFrameContext';
import { useWindowSizeClass } from '../hooks/useWindowSizeClass';
import { colors, spacing } from '../theme/tokens';
import { openSection } from './sections';

const ScreenFrame = ({ route, navigation, children }) => {
    const { modules } = useModules();
    const { isCompact, isMedium } = useWindowSizeClass();
    const routeIndex = useNavigationState((state) =>
        state.routes.findIndex(({ key }) => key === route.key),
    );

    const sections = modules.find((module) =>
        module.sections.some(({ name }) => name === route.name),
    )?.sections;
    const isSectionRoot = Boolean(sections) && routeIndex === 1 && !route.params?.isPushed;
    const hasBack = routeIndex > 0 && (isCompact || !isSectionRoot);

    const subheader = (
        <>
            {isMedium && isSectionRoot && sections.length > 1 && (
                <View style={styles.tabs}>
                    <SegmentedControl
                        options={sections.map(({ name, label }) => ({ value: name, label }))}
                        value={route.name}
                        onChange={(name) => openSection(navigation, name)}
                    />
                </View>
            )}
            <SyncBanner />
        </>
    );
    return (
        <ScreenFrameContext value={{ subheader, onBack: hasBack ? navigation.goBack : undefined }}>
            <LoadFailureProvider>{children}</LoadFailureProvider>
        </ScreenFrameContext>
    );
};

const styles = StyleSheet.create({
    tabs: {
        backgroundColor: colors.surface,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
        paddingHorizontal: 20,
        paddingVertical: spacing.sm,
    },
});

/** A navigator's `screenLayout`. */
export const renderScreenFrame = (props) => <ScreenFrame {...props} />;
