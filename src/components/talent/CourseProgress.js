// `progress` is { assignedCount, completedCount }.
import { StyleSheet, View } from 'react-native';

import AppText from '../ui/AppText';
import ProgressIndicator from '../ui/ProgressIndicator';
import { describeCourseProgress } from './trainingDisplay';

const CourseProgress = ({ progress }) => (
    <View style={styles.container}>
        <AppText variant="secondary">{describeCourseProgress(progress)}</AppText>
        {progress.assignedCount > 0 && (
            <ProgressIndicator
                label="Completed"
                tone="success"
                value={progress.completedCount / progress.assignedCount}
            />
        )}
    </View>
);

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
});

export default CourseProgress;
