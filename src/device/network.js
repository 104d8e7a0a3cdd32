// Reports when the API becomes reachable or unreachable.
import NetInfo from '@react-native-community/netinfo';

const subscribeToStatus = (listener) => {
    // The app starts by assuming a connection. NetInfo also emits on subscription, and when only a
    // detail such as the signal strength changes.
    let wasReachable = true;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isKnown = isConnected !== null && typeof isInternetReachable === 'boolean';
        if (isKnown && isInternetReachable !== wasReachable) {
            wasReachable = isInternetReachable;
            listener(isInternetReachable);
        }
    });
};

export const createNetwork = ({ apiUrl }) => {
    // By default, iOS polls a Google address, and Android reports the system's own internet check.
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async (response) => response.status === 200,
        useNativeReachability: false,
    });
    return { subscribeToStatus };
};
