// A text input in a FieldLayout. `field` is the result of useFormField; Next moves to the next input.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE } from '../../theme/tokens';
import FieldLayout from './FieldLayout';
import { inputStyles } from './inputStyles';

// A longer number fits a half-width field on a phone only in a smaller font.
const MAX_FULL_SIZE_NUMBER_LENGTH = 14;

const LabelledTextInput = ({
    field,
    label,
    isLabelHidden,
    hint,
    errorMessage = field.errorMessage,
    isNumeric,
    trailing,
    style,
    onBlur,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);
    const isLongNumber = isNumeric && inputProps.value.length > MAX_FULL_SIZE_NUMBER_LENGTH;
    const singleLineProps = {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: field.focusNextInput,
    };
    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <FieldLayout
            label={label}
            isLabelHidden={isLabelHidden}
            hint={hint}
            errorMessage={errorMessage}
            style={style}
        >
            <View
                style={[
                    inputStyles.box,
                    errorMessage ? inputStyles.invalid : isFocused && inputStyles.focused,
                ]}
            >
                <TextInput
                    ref={field.setInput}
                    aria-label={label}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    placeholderTextColor={colors.captionText}
                    style={[
                        inputStyles.content,
                        styles.input,
                        isNumeric && styles.numeric,
                        isLongNumber && styles.longNumber,
                        inputProps.multiline && styles.multiline,
                    ]}
                    onBlur={handleBlur}
                    onFocus={() => setIsFocused(true)}
                    {...(!inputProps.multiline && singleLineProps)}
                    {...inputProps}
                />
                {trailing}
            </View>
        </FieldLayout>
    );
};

const styles = StyleSheet.create({
    input: {
        alignSelf: 'stretch',
        color: colors.primaryText,
        fontFamily: fonts.regular,
        fontSize: 15,
        paddingVertical: 10,
    },
    numeric: { fontVariant: ['tabular-nums'], textAlign: 'right' },
    longNumber: { fontSize: 13 },
    multiline: { minHeight: 86, paddingTop: 10, textAlignVertical: 'top' },
});

export default LabelledTextInput;
