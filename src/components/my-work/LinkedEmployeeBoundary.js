// Renders a My work screen with `children(employeeId)`. A member who is not linked to an employee
// gets a screen with the same `title` that says how to become linked.
import { useSession } from '../../hooks/useSession';
import ScreenLayout from '../ui/ScreenLayout';
import UnlinkedMemberMessage from './UnlinkedMemberMessage';

const LinkedEmployeeBoundary = ({ title, children }) => {
    const { employeeId } = useSession().membership;
    if (employeeId) {
        return children(employeeId);
    }
    return (
        <ScreenLayout title={title}>
            <UnlinkedMemberMessage />
        </ScreenLayout>
    );
};

export default LinkedEmployeeBoundary;
