import { useEffect, useReducer } from 'react';

import { useDevice } from '../context/DeviceContext';

const RENDER_INTERVAL_MS = 30_000;

/** Returns the current time, and re-renders the component as it advances. */
export const useCurrentTime = () => {
    const { clock } = useDevice();
    const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

    useEffect(() => {
        const timer = setInterval(requestRender, RENDER_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return clock.getNow();
};
