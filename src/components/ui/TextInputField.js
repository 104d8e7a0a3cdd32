// A form's text field. Other props go to the TextInput.
import { useFormField } from '../../hooks/useFormField';
import LabelledTextInput from './LabelledTextInput';

const TextInputField = ({ name, ...props }) => {
    const field = useFormField(name);
    return (
        <LabelledTextInput
            field={field}
            value={field.value ?? ''}
            onChangeText={field.setValue}
            {...props}
        />
    );
};

export default TextInputField;
