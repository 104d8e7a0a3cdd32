// The member's modules: a sidebar on an expanded window, an icon rail on a medium one.
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWaitingItems } from '../components/home/useWaitingItems';
import AppText from '../components/ui/AppText';
import BrandMark from '../components/ui/BrandMark';
import { ROLE_LABELS } from '../config/roles';
import { useModules } from '../context/ModulesContext';
import { useSession } from '../hooks/useSession';
import { useWindowSizeClass } from '../hooks/useWindowSizeClass';
import { colors, sizes, spacing } from '../theme/tokens';
import { findActiveSection, openSection } from './sections';
import SidebarItem from './SidebarItem';
import SidebarSyncStatus from './SidebarSyncStatus';

const ModuleList = ({ state, navigation }) => {
    const { organization, membership } = useSession();
    const { modules } = useModules();
    const { isMedium: isRail } = useWindowSizeClass();
    const { countForSections } = useWaitingItems();
    const active = findActiveSection(modules, state);

    const renderModule = (module) => {
        const { label, icon, sections } = module;
        const isExpanded = module === active.module && sections.length > 1 && !isRail;
        return (
            <Fragment key={label}>
                <SidebarItem
                    label={label}
                    icon={icon}
                    count={isExpanded ? 0 : countForSections(sections)}
                    isRail={isRail}
                    isSelected={module === active.module && !isExpanded}
                    onPress={() => openSection(navigation, sections[0].name)}
                />
                {isExpanded &&
                    sections.map((section) => (
                        <SidebarItem
                            key={section.name}
                            label={section.label}
                            count={countForSections([section])}
                            isSelected={section === active.section}
                            onPress={() => openSection(navigation, section.name)}
                        />
                    ))}
            </Fragment>
        );
    };

    return (
        <View
            role="navigation"
            aria-label="Modules"
            style={[styles.sidebar, isRail && styles.rail]}
        >
            <View style={styles.header}>
                <BrandMark />
                {!isRail && (
                    <View style={styles.fill}>
                        <AppText variant="strong" numberOfLines={1}>
                            {organization.name}
                        </AppText>
                        <AppText variant="caption">{ROLE_LABELS[membership.role]}</AppText>
                    </View>
                )}
            </View>
            <ScrollView contentContainerStyle={styles.items}>
                {modules.filter((module) => !module.isInFooter).map(renderModule)}
                <View style={styles.fill} />
                {modules.filter((module) => module.isInFooter).map(renderModule)}
                <SidebarSyncStatus isRail={isRail} onPress={() => navigation.navigate('Sync')} />
            </ScrollView>
        </View>
    );
};

const Sidebar = (props) => (useWindowSizeClass().isCompact ? null : <ModuleList {...props} />);

const styles = StyleSheet.create({
    sidebar: {
        backgroundColor: colors.surface,
        borderRightColor: colors.border,
        borderRightWidth: 1,
        width: sizes.sidebar,
    },
    rail: { width: sizes.rail },
    header: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: spacing.md,
        paddingHorizontal: 18,
        paddingVertical: 15,
    },
    items: { flexGrow: 1, paddingHorizontal: 10 },
    fill: { flex: 1 },
});

export default Sidebar;
