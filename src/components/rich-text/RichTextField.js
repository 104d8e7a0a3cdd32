// A form field that holds HTML, edited in the device's rich text editor.
import { useState } from 'react';

import { sanitizeRichText } from '@firmstead/domain/rich-text/sanitizeRichText';
import { useDevice } from '../../context/DeviceContext';
import { useFormField } from '../../hooks/useFormField';
import FieldLayout from '../ui/FieldLayout';

const RichTextField = ({ name, label, placeholder }) => {
    const { RichTextEditor } = useDevice();
    const { value, setValue, errorMessage } = useFormField(name);
    // The editor assigns this to innerHTML, and a queued write's value has not passed the server.
    const [initialHtml] = useState(() => sanitizeRichText(value ?? ''));

    return (
        <FieldLayout label={label} errorMessage={errorMessage}>
            <RichTextEditor
                label={label}
                placeholder={placeholder}
                initialHtml={initialHtml}
                onChangeHtml={setValue}
            />
        </FieldLayout>
    );
};

export default RichTextField;
