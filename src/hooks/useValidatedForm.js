import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDevice } from '../context/DeviceContext';
import { convertToRequestError } from '../services/RequestError';
import { describeRequestError } from '../utils/errorMessages';
import { useSingleFlight } from './useSingleFlight';

/**
 * A form whose fields show the errors of `schema` and of the server. Pass the result to <Form>.
 * `submitForm(intent)` calls `onSubmit(parsedValues, intent)`, which may throw a RequestError.
 * An error that belongs to no visible field becomes `errorMessage`.
 */
export const useValidatedForm = ({ schema, defaultValues, onSubmit }) => {
    const device = useDevice();
    const methods = useForm({ defaultValues, resolver: zodResolver(schema) });
    const [runTask, isSubmitting] = useSingleFlight();
    const [errorMessage, setErrorMessage] = useState(null);
    // Each mounted field's name and input ref, in mounting order.
    const [fieldRegistry] = useState(() => new Map());
    // Set it before closing a ScreenForm's screen, which then does not ask about changes.
    const isSavedRef = useRef(false);

    const showRequestError = (error) => {
        const entries = Object.entries(error.fieldErrors).filter(([name]) =>
            fieldRegistry.has(name),
        );
        entries.forEach(([name, message]) => methods.setError(name, { message }));
        setErrorMessage(entries.length === 0 ? describeRequestError(error) : null);
    };

    const showErrorWithoutField = () => {
        const { issues } = schema.safeParse(methods.getValues()).error ?? { issues: [] };
        setErrorMessage(issues.find(({ path }) => !fieldRegistry.has(path.join('.')))?.message);
    };

    const submitForm = (intent) => {
        const submitValues = async (values) => {
            setErrorMessage(null);
            try {
                await onSubmit(values, intent);
            } catch (error) {
                showRequestError(convertToRequestError(error, device));
            }
        };
        return runTask(methods.handleSubmit(submitValues, showErrorWithoutField));
    };

    return { methods, fieldRegistry, submitForm, isSubmitting, isSavedRef, errorMessage };
};
