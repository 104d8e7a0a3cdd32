import { useDispatch } from 'react-redux';

import { runCommand } from '../store/commands.thunks';
import { showConfirmation } from '../utils/confirmations';

/**
 * Returns the function that sends an online-only write and resolves to the response body. It takes
 * { url, method?, body?, file?, resourceName?, targetId?, confirmation? }, and throws a RequestError.
 * Call it from a form's onSubmit or from useAction, which both show that error.
 */
export const useCommand = () => {
    const dispatch = useDispatch();
    return async ({ confirmation, ...command }) => {
        const { data, isReplay } = await dispatch(runCommand(command));
        if (confirmation) {
            showConfirmation(
                confirmation,
                isReplay ? 'Your earlier attempt had gone through.' : undefined,
            );
        }
        return data;
    };
};
