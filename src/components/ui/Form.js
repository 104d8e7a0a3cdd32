// Connects the fields inside it to `form`, the result of useValidatedForm or useRecordForm.
import { FormProvider } from 'react-hook-form';

import { FieldRegistryContext } from '../../context/FieldRegistryContext';

const Form = ({ form, children }) => (
    <FormProvider {...form.methods}>
        <FieldRegistryContext value={form.fieldRegistry}>{children}</FieldRegistryContext>
    </FormProvider>
);

export default Form;
