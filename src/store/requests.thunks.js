// Requests on behalf of the signed-in user. Each response shows whether their access has changed.
import {
    getMembershipVersion,
    MEMBERSHIP_VERSION_HEADER,
} from '@firmstead/domain/organization/memberships';
import { ignoreRequestError } from '../services/RequestError';
import { selectUserId, setMemberships } from './session.slice';

export const loadMemberships =
    () =>
    async (dispatch, getState, { device, http, responseOrder }) => {
        const userId = selectUserId(getState());
        const sequence = responseOrder.takeSequence();
        const url = '/me/memberships';
        const response = await http.sendUserRequest({ method: 'GET', url, userId });
        if (selectUserId(getState()) !== userId || !responseOrder.claimKey(url, sequence)) {
            return;
        }
        const previousScopes = Object.keys(getState().cache);
        dispatch(setMemberships(response.data.items));
        const hasLostAccess = previousScopes.some((scope) => !(scope in getState().cache));
        if (hasLostAccess) {
            await device.files.clearCacheFiles();
        }
    };

const isMembershipOutdated = (state, orgId, response) => {
    const version = response.headers[MEMBERSHIP_VERSION_HEADER];
    const membership = state.session.memberships?.find((candidate) => candidate.orgId === orgId);
    return Boolean(version && membership) && version !== getMembershipVersion(membership);
};

const addCaller = (state, request) => ({
    userId: selectUserId(state),
    orgId: state.session.orgId ?? undefined,
    ...request,
});

/** `userId` and `orgId` default to the signed-in user and the open organization. */
export const sendRequest =
    (partialRequest) =>
    async (dispatch, getState, { http }) => {
        const request = addCaller(getState(), partialRequest);
        const reloadMemberships = () => dispatch(loadMemberships()).catch(ignoreRequestError);
        try {
            const response = await http.sendUserRequest(request);
            if (isMembershipOutdated(getState(), request.orgId, response)) {
                await reloadMemberships();
            }
            return response;
        } catch (error) {
            if (error.status === 403) {
                await reloadMemberships();
            }
            throw error;
        }
    };

/** Saves the response of `url` as the cache file `name`, and returns its URI. */
export const downloadFile =
    ({ url, name }) =>
    (dispatch, getState, { http }) =>
        http.downloadUserFile(addCaller(getState(), { method: 'GET', url, name }));
