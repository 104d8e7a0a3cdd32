// One evaluated goal, indented by its `depth`. With `isWide`, its parts sit side by side.
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatListDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import RowContainer from '../ui/RowContainer';
import StatusIndicator from '../ui/StatusIndicator';
import { describeGoalProgress, GOAL_STATUSES } from './goalDisplay';
import GoalProgress from './GoalProgress';

const MAX_INDENT_DEPTH = 4;

const GoalRow = ({ goal, isWide, style, ...containerProps }) => {
    const { today } = useSession();
    const indentStyle = { paddingLeft: Math.min(goal.depth ?? 0, MAX_INDENT_DEPTH) * spacing.lg };
    const dueText = `Due ${formatListDate(goal.due, today)}`;
    const caption = describeGoalProgress(goal);
    const status = (
        <View style={isWide && styles.wideStatus}>
            <StatusIndicator {...GOAL_STATUSES[goal.status]} />
        </View>
    );

    return (
        <RowContainer style={[styles.row, style]} {...containerProps}>
            <View style={styles.bodyColumn}>
                <View style={[styles.body, indentStyle]}>
                    <View style={styles.titleLine}>
                        <AppText
                            variant={goal.hasChildren ? 'strong' : 'emphasis'}
                            numberOfLines={2}
                            style={styles.title}
                        >
                            {goal.title}
                        </AppText>
                        {!isWide && status}
                    </View>
                    {isWide ? (
                        <AppText variant="secondary">
                            {joinDetails([goal.ownerName, dueText])}
                        </AppText>
                    ) : (
                        <GoalProgress goal={goal} caption={caption} />
                    )}
                    {goal.syncStatus && (
                        <View style={styles.badge}>
                            <SyncBadge record={goal} />
                        </View>
                    )}
                </View>
            </View>
            {isWide && <GoalProgress goal={goal} caption={caption} style={styles.wideProgress} />}
            {isWide && status}
        </RowContainer>
    );
};

const styles = StyleSheet.create({
    row: { gap: spacing.xl, paddingVertical: 10 },
    bodyColumn: { flex: 4 },
    body: { gap: 2 },
    titleLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
    title: { flex: 1 },
    badge: { alignItems: 'flex-start' },
    wideProgress: { flex: 3 },
    wideStatus: { width: 88 },
});

export default GoalRow;
