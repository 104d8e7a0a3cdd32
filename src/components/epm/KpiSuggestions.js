// The industry's KPIs that match the goal form's title so far. Pressing one sets title and direction.
import { useFormContext, useWatch } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { KPIS_BY_INDUSTRY } from '@firmstead/domain/organization/industries';
import { foldText } from '@firmstead/domain/text';
import { useSession } from '../../hooks/useSession';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';

const KpiSuggestions = () => {
    const { industry } = useSession().organization;
    const { setValue } = useFormContext();
    const title = useWatch({ name: 'title' });
    const kpis = KPIS_BY_INDUSTRY[industry].filter(
        ({ name }) => name !== title && foldText(name).includes(foldText(title.trim())),
    );
    if (kpis.length === 0) {
        return null;
    }

    const selectKpi = ({ name, direction }) => {
        setValue('direction', direction, { shouldDirty: true });
        setValue('title', name, { shouldDirty: true, shouldValidate: true });
    };

    return (
        <View style={styles.chips}>
            {kpis.map((kpi) => (
                <Pressable
                    key={kpi.name}
                    role="button"
                    accessibilityHint="Uses this as the title"
                    onPress={() => selectKpi(kpi)}
                    style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
                >
                    <AppText variant="status" tone="accent">
                        {kpi.name}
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
