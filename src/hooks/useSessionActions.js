import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { loadMemberships } from '../store/requests.thunks';
import { finishPasswordReset, setBiometricLock, setLocked, setUser } from '../store/session.slice';
import * as sessionThunks from '../store/session.thunks';

const ACTION_CREATORS = {
    ...sessionThunks,
    loadMemberships,
    finishPasswordReset,
    setBiometricLock,
    setLocked,
    setUser,
};

export const useSessionActions = () => {
    const dispatch = useDispatch();
    return useMemo(() => bindActionCreators(ACTION_CREATORS, dispatch), [dispatch]);
};
