import { useState } from 'react';

import { ignoreRequestError } from '../services/RequestError';
import { describeRequestError } from '../utils/errorMessages';

/** Runs tasks that may overlap, such as one per row. A failed request becomes `errorMessage`. */
export const useConcurrentAction = () => {
    const [errorMessage, setErrorMessage] = useState(null);

    const runAction = async (task) => {
        setErrorMessage(null);
        try {
            await task();
        } catch (error) {
            ignoreRequestError(error);
            setErrorMessage(describeRequestError(error));
        }
    };
    return { runAction, errorMessage };
};
