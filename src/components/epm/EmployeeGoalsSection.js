// The goals that one employee owns, as they stand today. A review shows them with its scores.
import GoalsSection from './GoalsSection';
import { useGoals } from './useGoals';

const EmployeeGoalsSection = ({ employeeId }) => {
    const { goals, ...loadState } = useGoals();
    return (
        <GoalsSection
            title="Goals today"
            goals={goals.filter(({ ownerId }) => ownerId === employeeId)}
            loadState={loadState}
            emptyHint="No goals are assigned."
        />
    );
};

export default EmployeeGoalsSection;
