import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useFormField } from '../../hooks/useFormField';
import { sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import FieldLayout from './FieldLayout';

const SwitchField = ({ name, label, hint }) => {
    const { value, setValue, errorMessage } = useFormField(name);
    return (
        <FieldLayout isLabelHidden hint={hint} errorMessage={errorMessage}>
            <View style={styles.row}>
                <AppText variant="emphasis" aria-hidden style={styles.label}>
                    {label}
                </AppText>
                <Switch aria-label={label} value={value} onValueChange={setValue} />
            </View>
        </FieldLayout>
    );
};

const styles = StyleSheet.create({
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
    },
    label: { flex: 1 },
});

export default SwitchField;
