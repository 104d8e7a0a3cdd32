// One goal: its figures, its objective, its key results and its strategies.
import { StyleSheet } from 'react-native';

import { calculateExpectedValue } from '@firmstead/domain/epm/goalProgress';
import { hasTarget } from '@firmstead/domain/epm/goals';
import { useOpenDialog } from '../../context/DialogContext';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dateDisplay';
import { formatNumber } from '../../utils/numberFormat';
import RecordDetailLayout from '../records/RecordDetailLayout';
import AppText from '../ui/AppText';
import FooterBar from '../ui/FooterBar';
import HintRow from '../ui/HintRow';
import ListSection from '../ui/ListSection';
import MetricPanel from '../ui/MetricPanel';
import TextLink from '../ui/TextLink';
import { explainGoalStatus, formatShare, GOAL_STATUSES } from './goalDisplay';
import GoalProgress from './GoalProgress';
import GoalRow from './GoalRow';
import GoalTreeRow from './GoalTreeRow';
import GoalValueDialog from './GoalValueDialog';
import StrategiesSection from './StrategiesSection';
import { useStoredGoals } from './useGoals';

const roundForDisplay = (value) => Number(value.toFixed(Math.abs(value) < 100 ? 2 : 0));

const buildMetrics = (goal) =>
    [
        goal.direction === 'decrease' && ['Started at', goal.baseline],
        ['Current', goal.current],
        ['Expected today', roundForDisplay(calculateExpectedValue(goal))],
        ['Target', goal.target],
    ]
        .filter(Boolean)
        .map(([label, value]) => ({ label, value: formatNumber(value), caption: goal.unit }));

const GoalDetailPane = ({ record, loadState, onClose }) => {
    const goals = useStoredGoals();
    const { selectRecord } = useRecordSelection();
    const { getRecordLink, openRecordForm } = useRecordNavigation();
    const openDialog = useOpenDialog();
    const canEdit = usePermission('goals.update');
    const canReadStrategies = usePermission('strategies.read');

    const goal = goals.find(({ id }) => id === record.id);
    const objective = goals.find(({ id }) => id === goal.parentId);
    const keyResults = goals.filter(({ parentId }) => parentId === goal.id);
    const isObjective = !goal.parentId || !hasTarget(goal);
    const { startDate, due, ownerId, ownerName } = goal;

    const addKeyResult = () =>
        openRecordForm('goals', { initialValues: { parentId: goal.id, startDate, due } });
    const updateAction = {
        label: 'Update value',
        onPress: () => openDialog(GoalValueDialog, { record }),
    };
    const deleteItem = useDeleteMenuItem('goals', record, onClose, {
        disabledReason: keyResults.length > 0 && 'Move or delete its key results first',
        dependentsLabel: 'strategies',
    });

    return (
        <RecordDetailLayout
            resourceName="goals"
            record={record}
            loadState={loadState}
            subtitle={
                <>
                    {ownerName && (
                        <TextLink
                            label={ownerName}
                            hasSeparator
                            onPress={getRecordLink('employees', ownerId)}
                        />
                    )}
                    <AppText variant="secondary">
                        {formatDate(startDate)} to {formatDate(due)}
                    </AppText>
                </>
            }
            status={GOAL_STATUSES[goal.status]}
            onEdit={canEdit && (() => openRecordForm('goals', { record }))}
            menuItems={[deleteItem]}
            footer={<FooterBar actions={[canEdit && hasTarget(goal) && updateAction]} />}
        >
            {hasTarget(goal) && <MetricPanel metrics={buildMetrics(goal)} />}
            <ListSection footnote={explainGoalStatus(goal)}>
                <GoalProgress
                    goal={goal}
                    caption={`${formatShare(goal.progress)} done, with ${formatShare(goal.elapsedShare)} of the time gone`}
                    style={styles.progress}
                />
            </ListSection>
            {objective && (
                <ListSection title="Key result of">
                    <GoalRow goal={objective} onPress={() => selectRecord(objective)} />
                </ListSection>
            )}
            {((canEdit && isObjective) || keyResults.length > 0) && (
                <ListSection
                    title="Key results"
                    actionLabel="Add key result"
                    onAction={canEdit && addKeyResult}
                >
                    {keyResults.map((keyResult) => (
                        <GoalTreeRow key={keyResult.id} goal={keyResult} onSelect={selectRecord} />
                    ))}
                    {keyResults.length === 0 && (
                        <HintRow text="Break this goal into results you can measure." />
                    )}
                </ListSection>
            )}
            {canReadStrategies && <StrategiesSection goalId={goal.id} />}
        </RecordDetailLayout>
    );
};

const styles = StyleSheet.create({
    progress: { gap: spacing.xs, padding: spacing.lg },
});

export default GoalDetailPane;
