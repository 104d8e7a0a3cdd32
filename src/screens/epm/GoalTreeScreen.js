import GoalBrowser from '../../components/epm/GoalBrowser';
import { usePermission } from '../../hooks/usePermission';

const GoalTreeScreen = () => {
    const emptyHint = usePermission('goals.create')
        ? 'Set an objective, then track it through key results.'
        : 'No goal has been set yet.';
    return <GoalBrowser title="Goals" emptyHint={emptyHint} />;
};

export default GoalTreeScreen;
