// Home's excerpt of the member's evaluated `goals`: the first unfinished ones at the top of the tree.
import { flattenTree } from '@firmstead/domain/trees';
import GoalsSection from '../epm/GoalsSection';
import { useOpenGoals } from '../epm/useGoals';

const GOAL_COUNT = 3;

const TopGoalsSection = ({ goals, loadState }) => {
    const openGoals = useOpenGoals();
    if (goals.length === 0) {
        return null;
    }
    const unfinishedGoals = flattenTree(goals.filter(({ status }) => status !== 'done'));

    return (
        <GoalsSection
            goals={unfinishedGoals.filter(({ depth }) => depth === 0).slice(0, GOAL_COUNT)}
            loadState={loadState}
            emptyHint="Every goal is done."
            actionLabel="All goals"
            onAction={openGoals}
        />
    );
};

export default TopGoalsSection;
