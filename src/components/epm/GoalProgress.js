// An evaluated goal's progress bar over its `caption`. The marker is where it should be today.
import { StyleSheet, View } from 'react-native';

import AppText from '../ui/AppText';
import ProgressIndicator from '../ui/ProgressIndicator';
import { GOAL_STATUSES } from './goalDisplay';

const GoalProgress = ({ goal, caption, style }) => (
    <View style={[styles.progress, style]}>
        <ProgressIndicator
            label="Progress"
            value={goal.progress}
            markerValue={goal.status === 'done' ? undefined : goal.elapsedShare}
            tone={GOAL_STATUSES[goal.status].tone}
        />
        <AppText variant="caption">{caption}</AppText>
    </View>
);

const styles = StyleSheet.create({
    progress: { gap: 2 },
});

export default GoalProgress;
