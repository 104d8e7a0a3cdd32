// A number in the device's locale. The form holds a number, null when blank, or NaN when unreadable.
import { useState } from 'react';
import { Platform } from 'react-native';

import { parseDecimal } from '@firmstead/domain/numberParsing';
import { useFormField } from '../../hooks/useFormField';
import { DECIMAL_SEPARATOR, formatNumber } from '../../utils/numberFormat';
import LabelledTextInput from './LabelledTextInput';

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
    ios: 'numbers-and-punctuation',
    default: 'numeric',
});

const NumberInputField = ({
    name,
    isSigned,
    parseText = parseDecimal,
    formatValue = formatNumber,
    ...props
}) => {
    const field = useFormField(name);
    // { text, value, error } while the user types. It no longer applies once the form's value differs.
    const [typedInput, setTypedInput] = useState(null);
    const currentInput = typedInput && Object.is(typedInput.value, field.value) ? typedInput : null;
    const formattedText = Number.isFinite(field.value) ? formatValue(field.value) : '';

    const handleChangeText = (text) => {
        const { value = NaN, error } =
            text.trim() === '' ? { value: null } : parseText(text, DECIMAL_SEPARATOR);
        setTypedInput({ text, value, error });
        field.setValue(value);
    };

    const formatTypedText = () => {
        const isLossless = parseText(formattedText, DECIMAL_SEPARATOR).value === field.value;
        setTypedInput(isLossless ? null : { ...currentInput, isBlurred: true });
    };

    const isErrorShown = field.errorMessage || currentInput?.isBlurred;
    return (
        <LabelledTextInput
            field={field}
            errorMessage={isErrorShown ? (currentInput?.error ?? field.errorMessage) : undefined}
            isNumeric
            keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            selectTextOnFocus
            value={currentInput?.text ?? formattedText}
            onBlur={formatTypedText}
            onChangeText={handleChangeText}
            {...props}
        />
    );
};

export default NumberInputField;
