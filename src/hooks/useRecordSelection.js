import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useHardwareBack } from './useHardwareBack';
import { useWindowSizeClass } from './useWindowSizeClass';

/**
 * The selection of a list screen, kept in the route's `selectedId`. An expanded window selects in
 * the same route. A narrower one pushes the route again with `isPushed`, to show only the detail.
 */
export const useRecordSelection = () => {
    const navigation = useNavigation();
    const route = useRoute();
    const isFocused = useIsFocused();
    const { isExpanded } = useWindowSizeClass();
    const { selectedId, isPushed } = route.params ?? {};
    const isDetailOnly = Boolean(selectedId) && !isExpanded;

    const selectRecord = useCallback(
        ({ id }) =>
            isExpanded
                ? navigation.setParams({ selectedId: id })
                : navigation.push(route.name, { ...route.params, selectedId: id, isPushed: true }),
        [isExpanded, navigation, route],
    );

    const closeDetail = () =>
        isPushed && isDetailOnly
            ? navigation.goBack()
            : navigation.setParams({ selectedId: undefined });

    const canCloseDetail = Boolean(selectedId) && !isPushed;
    useHardwareBack(closeDetail, isFocused && canCloseDetail);

    return { selectedId, isDetailOnly, canCloseDetail, selectRecord, closeDetail };
};
