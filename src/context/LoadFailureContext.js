// Tells a screen's sync banner whether the screen shows a failed load.
import { createContext, useContext, useEffect, useState } from 'react';

const FailureCountContext = createContext(0);
// Null in a dialog, which belongs to no screen.
const SetFailureCountContext = createContext(null);

export const LoadFailureProvider = ({ children }) => {
    const [failureCount, setFailureCount] = useState(0);
    return (
        <SetFailureCountContext value={setFailureCount}>
            <FailureCountContext value={failureCount}>{children}</FailureCountContext>
        </SetFailureCountContext>
    );
};

/** Counts the calling component as a failed load while it is mounted. */
export const useReportLoadFailure = () => {
    const setFailureCount = useContext(SetFailureCountContext);
    useEffect(() => {
        setFailureCount?.((count) => count + 1);
        return () => setFailureCount?.((count) => count - 1);
    }, [setFailureCount]);
};

export const useHasLoadFailure = () => useContext(FailureCountContext) > 0;
