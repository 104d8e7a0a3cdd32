// Who is signed in, their memberships, and the open organization.
import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

export const INITIAL_SESSION = {
    user: null,
    // Null until the first load.
    memberships: null,
    orgId: null,
    isResettingPassword: false,
    // The address of the user whose session expired, to prefill sign-in.
    expiredEmail: null,
    // 'undecided', 'enabled' or 'disabled'.
    biometricLock: 'undecided',
    // The last two describe this launch, and are set again when the state is restored.
    isLocked: false,
    isRestored: false,
};

const sessionSlice = createSlice({
    name: 'session',
    initialState: INITIAL_SESSION,
    reducers: {
        startSession: (state, { payload: { user, isResettingPassword = false } }) => ({
            ...(state.user?.id === user.id ? state : INITIAL_SESSION),
            user,
            isResettingPassword,
            isLocked: false,
        }),
        endSession: () => INITIAL_SESSION,
        expireSession: (state) => ({ ...INITIAL_SESSION, expiredEmail: state.user?.email }),
        setUser: (state, { payload: user }) => {
            state.user = user;
        },
        finishPasswordReset: (state, { payload: user }) => {
            state.user = user;
            state.isResettingPassword = false;
        },
        setMemberships: (state, { payload: memberships }) => {
            if (!isEqual(state.memberships, memberships)) {
                state.memberships = memberships;
            }
        },
        setOrganization: (state, { payload: organization }) => {
            const membership = state.memberships.find(({ orgId }) => orgId === organization.id);
            if (organization.version > membership.organization.version) {
                membership.organization = organization;
            }
        },
        setOrgId: (state, { payload: orgId }) => {
            state.orgId = orgId;
        },
        setBiometricLock: (state, { payload: biometricLock }) => {
            state.biometricLock = biometricLock;
        },
        setLocked: (state, { payload: isLocked }) => {
            state.isLocked = isLocked;
        },
    },
});

export const {
    startSession,
    endSession,
    expireSession,
    setUser,
    finishPasswordReset,
    setMemberships,
    setOrganization,
    setOrgId,
    setBiometricLock,
    setLocked,
} = sessionSlice.actions;

export const selectUserId = (state) => state.session.user?.id;

export const selectMembership = ({ session }) =>
    session.memberships?.find(
        ({ orgId, status }) => orgId === session.orgId && status === 'active',
    );

/** Names the data that a membership may read. It changes with the role or the linked employee. */
export const getCacheScope = ({ id, role, employeeId }) => [id, role, employeeId].join(':');

export const selectCacheScope = (state) => {
    const membership = selectMembership(state);
    return membership && getCacheScope(membership);
};

export default sessionSlice.reducer;
