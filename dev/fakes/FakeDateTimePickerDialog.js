// Replaces the platform's picker with a text field. `mode` is 'date' or 'time'; values are local Dates.
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import * as z from 'zod';

import FormDialog from '../../src/components/ui/FormDialog';
import TextInputField from '../../src/components/ui/TextInputField';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';

const MODES = {
    date: { pattern: 'yyyy-MM-dd', schema: z.iso.date('Type a date like 2027-01-31.') },
    time: {
        pattern: 'HH:mm',
        schema: z.iso.time({ precision: -1, error: 'Type a time like 08:30.' }),
    },
};

const FakeDateTimePickerDialog = ({ title, mode, value, onSelect, onClose }) => {
    const { pattern, schema } = MODES[mode];
    const form = useValidatedForm({
        schema: z.object({ text: schema }),
        defaultValues: { text: format(value, pattern) },
        onSubmit: ({ text }) => {
            onClose();
            onSelect(parse(text, pattern, value));
        },
    });

    return (
        <FormDialog form={form} title={title} submitLabel="Done" onClose={onClose}>
            <TextInputField name="text" label="Picker value" />
        </FormDialog>
    );
};

export default FakeDateTimePickerDialog;
