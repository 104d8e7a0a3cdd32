// AttachmentTile as a form field that holds an attachment's id.
import { useFormField } from '../../hooks/useFormField';
import AttachmentTile from './AttachmentTile';

const AttachmentField = ({ name, ...tileProps }) => {
    const { value, setValue, errorMessage } = useFormField(name);
    return (
        <AttachmentTile
            attachmentId={value}
            errorMessage={errorMessage}
            onChange={setValue}
            onFailure={() => setValue(value)}
            {...tileProps}
        />
    );
};

export default AttachmentField;
