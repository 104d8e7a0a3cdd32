// How many of a review cycle's reviews have been submitted.
import { StyleSheet, View } from 'react-native';

import { getCycleProgress } from '@firmstead/domain/hr/reviews';
import AppText from '../ui/AppText';
import ProgressIndicator from '../ui/ProgressIndicator';
import { formatCycleProgress } from './hrFormat';

const CycleProgress = ({ cycle }) => {
    const { writtenCount, reviewCount } = getCycleProgress(cycle);
    return (
        <View style={styles.container}>
            <AppText variant="secondary">{formatCycleProgress(cycle)}</AppText>
            <ProgressIndicator
                label="Reviews written"
                value={reviewCount && writtenCount / reviewCount}
                tone={writtenCount === reviewCount ? 'success' : 'accent'}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flexGrow: 1, gap: 2 },
});

export default CycleProgress;
