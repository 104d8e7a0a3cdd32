// Sends API requests, and owns the tokens: one refresh serves every request that gets a 401.
import axios from 'axios';

import { omitUndefined } from '@firmstead/domain/objects';
import { RequestError } from './RequestError';
import { createRevocationService } from './revocation.service';

// axios reports a timeout as ECONNABORTED through XMLHttpRequest, and as ETIMEDOUT through fetch.
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const getRoutePattern = (url) => url.split('?')[0].replace(UUID_PATTERN, ':id');

const convertAxiosError = ({ code, response }) => {
    if (!response) {
        return new RequestError({ code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'offline' });
    }
    const { status, data, headers } = response;
    return new RequestError({
        ...data?.error,
        status,
        currentRecord: data?.current,
        retryAfterMs: (Number(headers['retry-after']) || 0) * 1000,
    });
};

/** `storedTokens` is { userId, sessionToken, refreshToken } from the keychain, or null. */
export const createHttpService = ({
    device,
    storedTokens,
    onConnectionStatus,
    onSessionExpired,
}) => {
    const { config, crashReporter, files, keychain } = device;
    let tokens = storedTokens;
    let refreshPromise = null;

    const storeTokens = async ({ user, sessionToken, refreshToken }) => {
        tokens = { userId: user.id, sessionToken, refreshToken };
        await keychain.writeTokens(tokens);
    };

    const clearTokens = async () => {
        tokens = null;
        await keychain.clearTokens();
    };

    const buildMultipartBody = ({ body = {}, file }) => {
        const formData = new FormData();
        Object.entries(body).forEach(([name, value]) => formData.append(name, String(value)));
        formData.append('file', files.createUploadPart(file));
        return formData;
    };

    const buildHeaders = ({ orgId, idempotencyKey }, sessionToken) =>
        omitUndefined({
            Authorization: sessionToken && `Bearer ${sessionToken}`,
            'X-Org-Id': orgId,
            'Idempotency-Key': idempotencyKey,
            'Cache-Control': 'no-store',
        });

    const reportFailure = (request, error) => {
        onConnectionStatus(error.status ? 'online' : error.code);
        crashReporter.addRequestBreadcrumb({
            method: request.method,
            route: getRoutePattern(request.url),
            status: error.status ?? 0,
        });
        return error;
    };

    /** `request` is { method, url, body?, file?, orgId?, idempotencyKey?, onUploadProgress? }. */
    const sendRequest = async (request, sessionToken) => {
        try {
            const response = await axios.request({
                baseURL: config.apiUrl,
                method: request.method,
                url: request.url,
                headers: buildHeaders(request, sessionToken),
                data: request.file ? buildMultipartBody(request) : request.body,
                timeout: request.file ? config.fileTransferTimeoutMs : config.requestTimeoutMs,
                onUploadProgress: request.onUploadProgress,
            });
            onConnectionStatus('online');
            return response;
        } catch (error) {
            throw axios.isAxiosError(error)
                ? reportFailure(request, convertAxiosError(error))
                : error;
        }
    };

    const downloadFile = async (request, sessionToken) => {
        const { status, uri } = await files.downloadFile({
            url: config.apiUrl + request.url,
            headers: buildHeaders(request, sessionToken),
            name: request.name,
        });
        if (status !== 200) {
            const code = status ? 'download_failed' : 'offline';
            throw reportFailure(request, new RequestError({ status, code }));
        }
        return uri;
    };

    const refreshTokens = async () => {
        const expiredTokens = tokens;
        const body = { refreshToken: expiredTokens.refreshToken };
        try {
            const response = await sendRequest({ method: 'POST', url: '/auth/refresh', body });
            // The user may have signed out while the refresh was in flight.
            if (tokens === expiredTokens) {
                await storeTokens(response.data);
            }
        } catch (error) {
            if (error.status === 401 && tokens === expiredTokens) {
                await clearTokens();
                await onSessionExpired();
            }
            // The refresh's own status is no verdict on the request that awaits it.
            throw error.status ? new RequestError({ status: 401, code: 'refresh_failed' }) : error;
        }
    };

    const getSessionToken = (userId) => {
        if (!tokens || tokens.userId !== userId) {
            throw new RequestError({ status: 401, code: 'signed_out' });
        }
        return tokens.sessionToken;
    };

    /** Wraps a sender so that it uses the token of `request.userId`, and no other user's. */
    const addAuthorization = (sendWithToken) => async (request) => {
        const sessionToken = getSessionToken(request.userId);
        try {
            return await sendWithToken(request, sessionToken);
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
        }
        if (getSessionToken(request.userId) === sessionToken) {
            refreshPromise ??= refreshTokens().finally(() => {
                refreshPromise = null;
            });
            await refreshPromise;
        }
        return sendWithToken(request, getSessionToken(request.userId));
    };

    const { queueRevocation, sendRevocations } = createRevocationService(keychain, sendRequest);

    /** Runs `changeTokens`, and revokes the previous session now or at a later sendRevocations. */
    const leaveSession = async (changeTokens) => {
        const sessionToken = tokens?.sessionToken;
        await changeTokens();
        if (sessionToken) {
            await queueRevocation(sessionToken);
            // Not awaited: signing out must not wait for the network.
            sendRevocations();
        }
    };

    return {
        replaceTokens: (newTokens) => leaveSession(() => storeTokens(newTokens)),
        revokeTokens: () => leaveSession(clearTokens),
        sendRevocations,
        sendPublicRequest: sendRequest,
        sendUserRequest: addAuthorization(sendRequest),
        downloadUserFile: addAuthorization(downloadFile),
    };
};
