// A period's `label` between Previous and Next buttons. `unitName` is, for example, 'week'.
// `onStep` receives -1 or 1; `onPress` makes the label a button.
import { Pressable, StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/tokens';
import AppText from './AppText';
import ToolbarButton from './ToolbarButton';

const DateStepper = ({ label, unitName, onStep, onPress, style }) => (
    <View style={[styles.stepper, style]}>
        <ToolbarButton
            icon="chevron-left"
            label={`Previous ${unitName}`}
            onPress={() => onStep(-1)}
        />
        <Pressable
            role={onPress && 'button'}
            onPress={onPress && (() => onPress())}
            style={({ pressed }) => [styles.label, pressed && onPress && styles.pressed]}
        >
            <AppText variant="strong" aria-live="polite">
                {label}
            </AppText>
        </Pressable>
        <ToolbarButton icon="chevron-right" label={`Next ${unitName}`} onPress={() => onStep(1)} />
    </View>
);

const styles = StyleSheet.create({
    stepper: { alignItems: 'center', flexDirection: 'row', marginLeft: -12 },
    label: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
    pressed: { opacity: 0.6 },
});

export default DateStepper;
