import GoalBrowser from '../../components/epm/GoalBrowser';
import LinkedEmployeeBoundary from '../../components/my-work/LinkedEmployeeBoundary';

const TITLE = 'My goals';

const MyGoalsScreen = () => (
    <LinkedEmployeeBoundary title={TITLE}>
        {(employeeId) => (
            <GoalBrowser
                title={TITLE}
                ownerId={employeeId}
                emptyHint="Goals appear here once you’re made their owner."
            />
        )}
    </LinkedEmployeeBoundary>
);

export default MyGoalsScreen;
