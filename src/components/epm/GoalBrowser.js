// The goal tree, beside the selected goal. With `ownerId` it lists only that employee's goals.
// The route's `view` param is 'all' or a status.
import { useState } from 'react';

import { goalResource } from '@firmstead/domain/epm/goals';
import { filterRecords } from '@firmstead/domain/listQuery';
import { flattenTree } from '@firmstead/domain/trees';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import { useRouteView } from '../../hooks/useRouteView';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import ListControls from '../records/ListControls';
import RecordPanes from '../records/RecordPanes';
import TransferMenu from '../records/TransferMenu';
import EmptyListMessage from '../ui/EmptyListMessage';
import ListPane from '../ui/ListPane';
import LoadBoundary from '../ui/LoadBoundary';
import ScreenLayout from '../ui/ScreenLayout';
import ToolbarAction from '../ui/ToolbarAction';
import VirtualList from '../ui/VirtualList';
import GoalDetailPane from './GoalDetailPane';
import { GOAL_STATUSES } from './goalDisplay';
import GoalTreeRow from './GoalTreeRow';
import { useGoals } from './useGoals';

const VIEWS = [
    { value: 'all', label: 'All' },
    ...Object.entries(GOAL_STATUSES).map(([status, { label }]) => ({
        value: status,
        label,
        status,
    })),
];

const GoalBrowser = ({ title, ownerId, emptyHint }) => {
    const { isCompact } = useWindowSizeClass();
    const selection = useRecordSelection();
    const { openRecordForm } = useRecordNavigation();
    const canCreate = usePermission('goals.create');
    const { goals, ...loadState } = useGoals();
    const [search, setSearch] = useState('');

    const { selectedId, isDetailOnly, selectRecord } = selection;
    const [view, selectView] = useRouteView(VIEWS);
    const matches = filterRecords(goalResource, goals, { ownerId, status: view.status, search });
    const isNarrow = isCompact || Boolean(selectedId);
    const addGoal = () =>
        openRecordForm('goals', {
            initialValues: ownerId && { ownerId },
            onSaved: selectRecord,
        });

    const emptyMessage =
        search || view.status ? (
            <EmptyListMessage
                icon="magnify"
                message="No goals match. Try another search or filter."
            />
        ) : (
            <EmptyListMessage
                icon="target"
                message={emptyHint}
                actionLabel="Add goal"
                onAction={canCreate && addGoal}
            />
        );
    const controls = (
        <ListControls
            searchPlaceholder="Search goals"
            search={search}
            onSearchChange={setSearch}
            views={VIEWS}
            view={view.value}
            onViewChange={selectView}
            isNarrow={isNarrow}
        />
    );
    const renderGoal = (goal) => (
        <GoalTreeRow
            goal={goal}
            isWide={!isNarrow}
            isSelected={goal.id === selectedId}
            onSelect={selectRecord}
        />
    );

    return (
        <ScreenLayout
            title={isDetailOnly ? goalResource.label : title}
            actions={
                !isDetailOnly && (
                    <>
                        <TransferMenu
                            resourceName="goals"
                            query={{ ownerId, status: view.status, search }}
                        />
                        {canCreate && (
                            <ToolbarAction
                                icon="plus"
                                label="Add goal"
                                variant={selectedId ? 'secondary' : 'primary'}
                                onPress={addGoal}
                            />
                        )}
                    </>
                )
            }
            onBack={selection.canCloseDetail ? selection.closeDetail : undefined}
        >
            <RecordPanes resourceName="goals" selection={selection} DetailPane={GoalDetailPane}>
                <ListPane controls={controls} isNarrow={isNarrow}>
                    <LoadBoundary loadState={loadState}>
                        <VirtualList
                            rows={flattenTree(matches)}
                            renderRow={renderGoal}
                            loadState={loadState}
                            selectedId={selectedId}
                            ListEmptyComponent={emptyMessage}
                        />
                    </LoadBoundary>
                </ListPane>
            </RecordPanes>
        </ScreenLayout>
    );
};

export default GoalBrowser;
