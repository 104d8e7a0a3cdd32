// DateInput as a form field.
import { useFormField } from '../../hooks/useFormField';
import DateInput from './DateInput';

const DateInputField = ({ name, ...props }) => {
    const { value, setValue, errorMessage } = useFormField(name);
    return <DateInput value={value} errorMessage={errorMessage} onChange={setValue} {...props} />;
};

export default DateInputField;
