import { useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import { convertToRequestError } from '../services/RequestError';
import { describeRequestError } from '../utils/errorMessages';

/** Runs tasks that may overlap, such as one per row. A failure becomes `errorMessage`. */
export const useConcurrentAction = () => {
    const device = useDevice();
    const [errorMessage, setErrorMessage] = useState(null);

    const clearError = () => setErrorMessage(null);

    const runAction = async (task) => {
        clearError();
        try {
            await task();
        } catch (error) {
            setErrorMessage(describeRequestError(convertToRequestError(error, device)));
        }
    };
    return { runAction, errorMessage, clearError };
};
