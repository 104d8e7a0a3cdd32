// SelectInput as a form field.
import { useFormField } from '../../hooks/useFormField';
import SelectInput from './SelectInput';

const SelectInputField = ({ name, ...props }) => {
    const { value, setValue, errorMessage } = useFormField(name);
    return <SelectInput value={value} errorMessage={errorMessage} onChange={setValue} {...props} />;
};

export default SelectInputField;
