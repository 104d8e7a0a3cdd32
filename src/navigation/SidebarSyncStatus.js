// The state of the write queue, which opens the sync list.
import { Pressable, StyleSheet } from 'react-native';

import { getSyncSummary } from '../components/sync/syncSummary';
import StatusIndicator from '../components/ui/StatusIndicator';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { sizes, spacing, toneColors } from '../theme/tokens';
import SidebarItem from './SidebarItem';

const SidebarSyncStatus = ({ isRail, onPress }) => {
    const { label, tone, icon } = getSyncSummary(useSyncStatus());
    if (isRail) {
        return (
            <SidebarItem
                isRail
                label={label}
                icon={icon}
                iconColor={toneColors[tone].text}
                onPress={onPress}
            />
        );
    }
    return (
        <Pressable
            role="button"
            onPress={onPress}
            style={({ pressed }) => [styles.status, pressed && styles.pressed]}
        >
            <StatusIndicator label={label} tone={tone} />
        </Pressable>
    );
};

const styles = StyleSheet.create({
    status: {
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
    },
    pressed: { opacity: 0.6 },
});

export default SidebarSyncStatus;
