import { useState } from 'react';

import { ignoreRequestError } from '../services/RequestError';
import { describeRequestError } from '../utils/errorMessages';
import { useSingleFlight } from './useSingleFlight';

/** Runs a button's task once at a time. A failed request becomes `errorMessage`, to show inline. */
export const useAction = () => {
    const [runTask, isRunning] = useSingleFlight();
    const [errorMessage, setErrorMessage] = useState(null);

    const runAction = (task) =>
        runTask(async () => {
            setErrorMessage(null);
            try {
                await task();
            } catch (error) {
                ignoreRequestError(error);
                setErrorMessage(describeRequestError(error));
            }
        });
    return { runAction, isRunning, errorMessage };
};
