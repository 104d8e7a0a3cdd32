// Revokes the sessions of users who signed out. One who signed out offline leaves only the session
// token, which expires within the hour and can then do nothing but revoke its own session.
import { ignoreRequestError } from './RequestError';

/** `sendRequest(request, sessionToken)` rejects with a RequestError. */
export const createRevocationService = (keychain, sendRequest) => {
    let lastUpdate = Promise.resolve();

    // Updates run one at a time, because each reads the list and then writes it.
    const updateStoredTokens = (getNextTokens) => {
        const runUpdate = async () =>
            keychain.writeSignedOutTokens(getNextTokens(await keychain.readSignedOutTokens()));
        lastUpdate = lastUpdate.then(runUpdate, runUpdate);
        return lastUpdate;
    };

    const queueRevocation = (sessionToken) =>
        updateStoredTokens((tokens) => [...tokens, sessionToken]);

    const sendRevocation = async (sessionToken) => {
        try {
            await sendRequest({ method: 'POST', url: '/auth/logout' }, sessionToken);
        } catch (error) {
            ignoreRequestError(error);
            // A 401 means that the session has already ended.
            if (error.status !== 401) {
                return;
            }
        }
        await updateStoredTokens((tokens) => tokens.filter((token) => token !== sessionToken));
    };

    const sendRevocations = async () => {
        await Promise.all((await keychain.readSignedOutTokens()).map(sendRevocation));
    };

    return { queueRevocation, sendRevocations };
};
