import { useRef, useState } from 'react';

/** Returns [runTask, isRunning]. `runTask(task)` does nothing while an earlier task is running. */
export const useSingleFlight = () => {
    const [isRunning, setIsRunning] = useState(false);
    // A second tap can arrive before the state change has disabled the button.
    const isRunningRef = useRef(false);

    const runTask = async (task) => {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await task();
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    };
    return [runTask, isRunning];
};
