// Network timing. The configuration adapter passes these values to the app.

export const NETWORK_TIMING = {
    requestTimeoutMs: 15_000,
    fileTransferTimeoutMs: 300_000,
    // How long a form awaits the server's verdict before it closes with its write pending.
    saveTimeoutMs: 5_000,
    minRetryDelayMs: 1_000,
    maxRetryDelayMs: 60_000,
    // How often an offline app checks whether the API is reachable again.
    connectionCheckIntervalMs: 10_000,
};
