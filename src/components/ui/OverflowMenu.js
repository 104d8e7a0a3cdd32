// A "more" button with a menu. An item is { label, icon, onPress, isDestructive?, disabledReason? }.
// Falsy items are skipped, and without items nothing is rendered.
// With `isLabelled`, the button shows its label wherever a ToolbarAction does.
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import ListRow from './ListRow';
import MenuPopover from './MenuPopover';
import ToolbarAction from './ToolbarAction';
import ToolbarButton from './ToolbarButton';

const OverflowMenu = ({
    items,
    label = 'More actions',
    icon = 'dots-horizontal',
    isLabelled,
    isBusy,
}) => {
    const anchorRef = useRef(null);
    const [isOpen, setIsOpen] = useState(false);
    const visibleItems = items.filter(Boolean);
    if (visibleItems.length === 0) {
        return null;
    }
    const MenuButton = isLabelled ? ToolbarAction : ToolbarButton;

    const openMenu = () => {
        Keyboard.dismiss();
        setIsOpen(true);
    };
    const selectItem = (item) => {
        setIsOpen(false);
        item.onPress();
    };
    const renderItem = (item) => (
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
    );

    return (
        <View ref={anchorRef} collapsable={false}>
            <MenuButton icon={icon} label={label} isBusy={isBusy} onPress={openMenu} />
            {isOpen && (
                <Portal>
                    <MenuPopover anchorRef={anchorRef} onDismiss={() => setIsOpen(false)}>
                        {visibleItems.map(renderItem)}
                    </MenuPopover>
                </Portal>
            )}
        </View>
    );
};

export default OverflowMenu;
