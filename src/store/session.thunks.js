// Signing in and out, and opening an organization.
import { RESET_PASSWORD } from '@firmstead/domain/auth/credentials';
import { ignoreRequestError } from '../services/RequestError';
import { runCommand } from './commands.thunks';
import { prefetchLists } from './reads.thunks';
import { loadMemberships, sendRequest } from './requests.thunks';
import { endSession, setOrgId, startSession } from './session.slice';
import { resumeSync } from './sync.thunks';
import { selectUserWrites } from './writeQueue.slice';
import { discardWrite } from './writes.thunks';

const requestSession =
    (url, body, { isResettingPassword } = {}) =>
    async (dispatch, getState, { http }) => {
        const { data } = await http.sendPublicRequest({ method: 'POST', url, body });
        await http.replaceTokens(data);
        dispatch(startSession({ user: data.user, isResettingPassword }));
        dispatch(resumeSync());
    };

export const signInWithPassword = (credentials) => requestSession('/auth/login', credentials);

export const signInWithCode = ({ code, purpose }) =>
    requestSession('/auth/verify', { code }, { isResettingPassword: purpose === RESET_PASSWORD });

export const requestSignInCode =
    (body) =>
    (dispatch, getState, { http }) =>
        http.sendPublicRequest({ method: 'POST', url: '/auth/magic', body });

/** Clears the tokens and the cache. The user's queued writes stay for their next sign-in. */
export const signOutUser =
    () =>
    async (dispatch, getState, { device, http }) => {
        dispatch(endSession());
        await http.revokeTokens();
        await device.files.clearCacheFiles();
    };

export const deleteAccount = (body) => async (dispatch, getState) => {
    const writes = selectUserWrites(getState());
    await dispatch(sendRequest({ method: 'POST', url: '/me/delete', body }));
    await dispatch(signOutUser());
    await Promise.all(writes.map((write) => dispatch(discardWrite(write))));
};

export const openOrganization = (orgId) => (dispatch) => {
    dispatch(setOrgId(orgId));
    dispatch(prefetchLists());
};

export const createOrganization = (body) => async (dispatch) => {
    const { data: organization } = await dispatch(runCommand({ url: '/organizations', body }));
    // The organization exists now. If this load fails, the next sync opens it.
    await dispatch(loadMemberships()).catch(ignoreRequestError);
    dispatch(openOrganization(organization.id));
};

export const acceptInvitation = (membership) => async (dispatch) => {
    await dispatch(runCommand({ url: `/memberships/${membership.id}/accept` }));
    await dispatch(loadMemberships());
    dispatch(openOrganization(membership.orgId));
};

/** Leaves an organization, or declines its invitation. */
export const leaveOrganization = (membership) => async (dispatch) => {
    await dispatch(runCommand({ method: 'DELETE', url: `/me/memberships/${membership.id}` }));
    await dispatch(loadMemberships());
};
