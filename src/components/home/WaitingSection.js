// What waits for the member, each row opening its list, and then a new organization's first steps.
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { useStoredRecord } from '../../hooks/useRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { combineLoadStates } from '../../utils/loadStates';
import CountBadge from '../ui/CountBadge';
import HintRow from '../ui/HintRow';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import LoadingIndicator from '../ui/LoadingIndicator';
import { WAITING_ITEM_DISPLAYS } from './waitingItemDisplay';

const TITLE = 'Waiting for you';

const FIRST_STEP_DISPLAYS = {
    employees: { icon: 'account-plus-outline', title: 'Add your first employee' },
    memberships: { icon: 'email-outline', title: 'Invite a colleague' },
    journal: { icon: 'book-open-outline', title: 'Record the cash you start with' },
    customers: { icon: 'domain', title: 'Add your first customer' },
    invoices: { icon: 'file-plus-outline', title: 'Write your first invoice' },
    openings: { icon: 'briefcase-outline', title: 'Add a job you’re hiring for' },
    goals: { icon: 'target', title: 'Set a goal' },
};

const WaitingRow = ({ item }) => {
    const session = useSession();
    const { openRoute } = useRecordNavigation();
    const { title, icon, getSubtitle, opensSingleRecord } = WAITING_ITEM_DISPLAYS[item.name];
    const { resourceName, routeName, view, query, excludedIds, firstRecord } = item;

    // A pending write may have taken the server's first record out of the list.
    const isFirstRecordChanged = useStoredRecord(resourceName, firstRecord?.id)?.syncStatus;
    const hasFirstRecord = firstRecord && !isFirstRecordChanged;
    const hasSubtitle = item.amountField || hasFirstRecord;
    const label =
        excludedIds.length > 0
            ? 'Not shown: your own, which another manager decides'
            : item.subsetLabel;
    const routeParams =
        opensSingleRecord && hasFirstRecord && item.count === 1
            ? { selectedId: firstRecord.id, isPushed: true }
            : { view, subset: { query, excludedIds, label } };

    return (
        <ListRow
            icon={icon}
            title={title}
            subtitle={hasSubtitle && getSubtitle(item, session)}
            trailing={<CountBadge count={item.count} />}
            onPress={() => openRoute(routeName, routeParams)}
        />
    );
};

const WaitingSection = ({ waitingItems }) => {
    const { getRecordLink, openRecordForm } = useRecordNavigation();
    const firstSteps = useComputedResponse('/first-steps');
    const steps = firstSteps.data?.items ?? [];
    const { items } = waitingItems;
    const startFirstStep = (resourceName) =>
        openRecordForm(resourceName, { onSaved: ({ id }) => getRecordLink(resourceName, id)() });

    const loadState = combineLoadStates(waitingItems, firstSteps);
    if (loadState.isLoading && !loadState.error) {
        return (
            <ListSection title={TITLE}>
                <LoadingIndicator />
            </ListSection>
        );
    }
    return (
        <LoadBoundary loadState={loadState}>
            <ListSection title={TITLE}>
                {items.map((item) => (
                    <WaitingRow key={item.name} item={item} />
                ))}
                {steps.map(({ resourceName }) => (
                    <ListRow
                        key={resourceName}
                        {...FIRST_STEP_DISPLAYS[resourceName]}
                        onPress={() => startFirstStep(resourceName)}
                    />
                ))}
                {items.length + steps.length === 0 && (
                    <HintRow text="Nothing needs you right now." />
                )}
            </ListSection>
        </LoadBoundary>
    );
};

export default WaitingSection;
