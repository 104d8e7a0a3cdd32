// A titled group of evaluated `goals`, each of which opens. Other props go to ListSection.
import HintRow from '../ui/HintRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import GoalRow from './GoalRow';
import { useOpenGoals } from './useGoals';

const GoalsSection = ({ goals, loadState, emptyHint, ...sectionProps }) => {
    const openGoals = useOpenGoals();
    return (
        <ListSection title="Goals" {...sectionProps}>
            {goals.map((goal) => (
                <GoalRow
                    key={goal.id}
                    goal={goal}
                    onPress={() => openGoals({ selectedId: goal.id })}
                />
            ))}
            {goals.length === 0 && (
                <LoadBoundary loadState={loadState}>
                    <HintRow text={emptyHint} />
                </LoadBoundary>
            )}
        </ListSection>
    );
};

export default GoalsSection;
