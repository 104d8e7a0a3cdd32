// A GoalRow beside the button that updates its value, for a role that may.
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasTarget } from '@firmstead/domain/epm/goals';
import { useOpenDialog } from '../../context/DialogContext';
import { usePermission } from '../../hooks/usePermission';
import { colors, sizes, spacing } from '../../theme/tokens';
import ToolbarButton from '../ui/ToolbarButton';
import GoalRow from './GoalRow';
import GoalValueDialog from './GoalValueDialog';

const GoalTreeRow = ({ goal, isWide, isSelected, onSelect }) => {
    const openDialog = useOpenDialog();
    const canUpdate = usePermission('goals.update');

    return (
        <View style={[styles.container, isSelected && styles.selected]}>
            <GoalRow
                goal={goal}
                isWide={isWide}
                isSelected={isSelected}
                style={[styles.row, canUpdate && styles.rowBesideButton]}
                onPress={() => onSelect(goal)}
            />
            {canUpdate && (
                <View style={styles.button}>
                    {hasTarget(goal) && (
                        <ToolbarButton
                            icon="square-edit-outline"
                            label={`Update ${goal.title}`}
                            color={colors.accent}
                            onPress={() => openDialog(GoalValueDialog, { record: goal })}
                        />
                    )}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center', flexDirection: 'row' },
    selected: { backgroundColor: colors.accentTint },
    row: { flex: 1 },
    rowBesideButton: { paddingRight: spacing.xs },
    button: { marginRight: spacing.xs, width: sizes.touchTarget },
});

// flattenTree copies every goal on each search keystroke, so the props are compared by value.
export default memo(GoalTreeRow, isEqual);
