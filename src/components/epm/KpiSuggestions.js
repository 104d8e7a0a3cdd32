// The industry's KPI names that match the goal form's title so far. Pressing one fills in the title.
import { useFormContext, useWatch } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { KPI_NAMES_BY_INDUSTRY } from '@firmstead/domain/organization/industries';
import { foldText } from '@firmstead/domain/text';
import { useSession } from '../../hooks/useSession';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';

const KpiSuggestions = () => {
    const { industry } = useSession().organization;
    const { setValue } = useFormContext();
    const title = useWatch({ name: 'title' });
    const names = KPI_NAMES_BY_INDUSTRY[industry].filter(
        (name) => name !== title && foldText(name).includes(foldText(title.trim())),
    );
    if (names.length === 0) {
        return null;
    }

    return (
        <View style={styles.chips}>
            {names.map((name) => (
                <Pressable
                    key={name}
                    role="button"
                    accessibilityHint="Uses this as the title"
                    onPress={() =>
                        setValue('title', name, { shouldDirty: true, shouldValidate: true })
                    }
                    style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
                >
                    <AppText variant="status" tone="accent">
                        {name}
                    </AppText>
                </Pressable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
        backgroundColor: colors.accentTint,
        borderRadius: sizes.touchTarget / 2,
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
    },
    pressed: { opacity: 0.6 },
});

export default KpiSuggestions;
