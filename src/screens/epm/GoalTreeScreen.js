import GoalBrowser from '../../components/epm/GoalBrowser';

const GoalTreeScreen = () => (
    <GoalBrowser title="Goals" emptyHint="Set an objective, then track it through key results." />
);

export default GoalTreeScreen;
