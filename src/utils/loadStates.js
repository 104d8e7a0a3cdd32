/** Merges the results of several data hooks into the one `loadState` of a view that needs them all. */
export const combineLoadStates = (...loadStates) => ({
    isLoading: loadStates.some(({ isLoading }) => isLoading),
    error: loadStates.find(({ error }) => error)?.error,
    // Refreshing one read reloads every visible read.
    isRefreshing: loadStates[0].isRefreshing,
    refreshData: loadStates[0].refreshData,
});
