// The box that text inputs and pickers share.
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, toneColors } from '../../theme/tokens';

export const inputStyles = StyleSheet.create({
    box: {
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderRadius: radii.md,
        borderWidth: 1,
        flexDirection: 'row',
        minHeight: sizes.touchTarget,
    },
    content: { flex: 1, minWidth: 0, paddingHorizontal: spacing.md },
    focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: toneColors.danger.dot },
});
