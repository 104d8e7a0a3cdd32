import { useConcurrentAction } from './useConcurrentAction';
import { useSingleFlight } from './useSingleFlight';

/** Runs a button's task once at a time. A failed request becomes `errorMessage`, to show inline. */
export const useAction = () => {
    const [runTask, isRunning] = useSingleFlight();
    const { runAction: runRequest, errorMessage } = useConcurrentAction();

    const runAction = (task) => runTask(() => runRequest(task));
    return { runAction, isRunning, errorMessage };
};
