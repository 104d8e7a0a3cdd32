import { WAITING_ITEMS } from '@firmstead/domain/home/waitingItems';
import { indexByField, sumField } from '@firmstead/domain/objects';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { usePendingTotals } from '../../hooks/usePendingTotals';
import { isRouteInSection } from '../../navigation/sections';

/**
 * Returns the load state, the non-empty `items`, each a declaration merged with the server's
 * summary, and `countForSections(sections)` for the navigation's badges.
 */
export const useWaitingItems = () => {
    const { data, ...loadState } = useComputedResponse('/waiting-items');
    const summariesByName = indexByField(data?.items ?? [], 'name');
    const serverItems = WAITING_ITEMS.filter(({ name }) => summariesByName.has(name)).map(
        (item) => ({ ...item, ...summariesByName.get(item.name) }),
    );
    const items = usePendingTotals(serverItems).filter(({ count }) => count > 0);

    const countForSections = (sections) => {
        const sectionItems = items.filter(({ routeName }) =>
            sections.some((section) => isRouteInSection(routeName, section)),
        );
        return sumField(sectionItems, 'count');
    };
    return { ...loadState, items, countForSections };
};
