import { useContext, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';

import { FieldRegistryContext } from '../context/FieldRegistryContext';

/** Binds a field component to `name` in the enclosing <Form>. */
export const useFormField = (name) => {
    const fieldRegistry = useContext(FieldRegistryContext);
    const { field, fieldState } = useController({ name });
    const inputRef = useRef(null);

    useEffect(() => {
        fieldRegistry.set(name, inputRef);
        return () => fieldRegistry.delete(name);
    }, [fieldRegistry, name]);

    const setInput = (input) => {
        inputRef.current = input;
        field.ref(input);
    };

    const focusNextInput = () => {
        const inputRefs = [...fieldRegistry.values()];
        const nextRef = inputRefs.slice(inputRefs.indexOf(inputRef) + 1).find((ref) => ref.current);
        return nextRef ? nextRef.current.focus() : inputRef.current.blur();
    };

    return {
        value: field.value,
        setValue: field.onChange,
        errorMessage: fieldState.error?.message,
        setInput,
        focusNextInput,
    };
};
