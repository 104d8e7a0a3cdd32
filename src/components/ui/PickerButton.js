// A field that shows `text` and opens a picker. With `onClear`, a chosen value can be removed.
// `isInvalid` marks a field whose error is shown elsewhere.
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import AppText from './AppText';
import FieldLayout from './FieldLayout';
import { inputStyles } from './inputStyles';
import ToolbarButton from './ToolbarButton';
import VectorIcon from './VectorIcon';

const PickerButton = ({
    text,
    placeholder = 'Choose',
    icon = 'chevron-down',
    onPress,
    onClear,
    isInvalid,
    ...layoutProps
}) => {
    const { label, errorMessage } = layoutProps;
    const canClear = Boolean(onClear && text);
    return (
        <FieldLayout {...layoutProps}>
            <View style={[inputStyles.box, (errorMessage || isInvalid) && inputStyles.invalid]}>
                <Pressable
                    role="button"
                    aria-label={label}
                    aria-valuetext={text}
                    onPress={onPress}
                    style={({ pressed }) => [styles.button, pressed && styles.pressed]}
                >
                    <AppText
                        numberOfLines={1}
                        style={[inputStyles.content, !text && styles.placeholder]}
                    >
                        {text ?? placeholder}
                    </AppText>
                    {!canClear && <VectorIcon name={icon} />}
                </Pressable>
                {canClear && (
                    <ToolbarButton icon="close" label={`Clear ${label}`} onPress={onClear} />
                )}
            </View>
        </FieldLayout>
    );
};

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        alignSelf: 'stretch',
        flex: 1,
        flexDirection: 'row',
        paddingRight: spacing.md,
    },
    pressed: { opacity: 0.6 },
    placeholder: { color: colors.captionText },
});

export default PickerButton;
