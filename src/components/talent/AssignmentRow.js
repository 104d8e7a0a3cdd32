// An assignment under `title`. With `onComplete`, an incomplete one has a button.
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { colors } from '../../theme/tokens';
import SyncBadge from '../sync/SyncBadge';
import ActionRow from '../ui/ActionRow';
import ToolbarButton from '../ui/ToolbarButton';
import { describeAssignmentDate, getAssignmentStatus } from './trainingDisplay';

const AssignmentRow = ({ title, assignment, onComplete }) => {
    const session = useSession();
    const { getRecordLink } = useRecordNavigation();
    return (
        <ActionRow
            title={title}
            subtitle={describeAssignmentDate(assignment, session)}
            status={getAssignmentStatus(assignment, session.today)}
            badge={<SyncBadge record={assignment} />}
            onPress={getRecordLink('assignments', assignment.id)}
        >
            {onComplete && !assignment.completedAt && (
                <ToolbarButton
                    icon="checkbox-blank-circle-outline"
                    label={`Mark ${assignment.employeeName} complete`}
                    color={colors.accent}
                    onPress={() => onComplete(assignment)}
                />
            )}
        </ActionRow>
    );
};

export default AssignmentRow;
