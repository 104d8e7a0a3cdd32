// A "more" button with a menu. An item is { label, icon, onPress, isDestructive?, disabledReason? }.
// Falsy items are skipped, and without items nothing is rendered.
// With `isLabelled`, the button shows its label wherever a ToolbarAction does.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import { colors, radii } from '../../theme/tokens';
import ListRow from './ListRow';
import ToolbarAction from './ToolbarAction';
import ToolbarButton from './ToolbarButton';

const OverflowMenu = ({
    items,
    label = 'More actions',
    icon = 'dots-horizontal',
    isLabelled,
    isBusy,
}) => {
    const [isOpen, setIsOpen] = useState(false);
    const visibleItems = items.filter(Boolean);
    if (visibleItems.length === 0) {
        return null;
    }
    const MenuButton = isLabelled ? ToolbarAction : ToolbarButton;
    const button = (
        <MenuButton icon={icon} label={label} isBusy={isBusy} onPress={() => setIsOpen(true)} />
    );
    // A Menu that mounts closed runs its closing animation, which would dismiss an early opening.
    if (!isOpen) {
        return button;
    }

    const selectItem = (item) => {
        setIsOpen(false);
        item.onPress();
    };
    return (
        <Menu
            visible
            anchor={button}
            anchorPosition="bottom"
            contentStyle={styles.menu}
            onDismiss={() => setIsOpen(false)}
        >
            {visibleItems.map((item) => (
                <ListRow
                    key={item.label}
                    role="menuitem"
                    icon={item.icon}
                    title={item.label}
                    subtitle={item.disabledReason}
                    hasChevron={false}
                    isDestructive={item.isDestructive}
                    isDisabled={Boolean(item.disabledReason)}
                    onPress={() => selectItem(item)}
                />
            ))}
        </Menu>
    );
};

const styles = StyleSheet.create({
    menu: { backgroundColor: colors.surface, borderRadius: radii.lg, width: 264 },
});

export default OverflowMenu;
