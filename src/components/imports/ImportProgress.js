// The upload's progress, and then a spinner while the server works.
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import ProgressIndicator from '../ui/ProgressIndicator';

const ImportProgress = ({ fileName, progress, dryRun }) => (
    <View style={styles.container} aria-live="polite">
        <AppText variant="title" style={styles.text}>
            {dryRun ? 'Checking' : 'Importing'} {fileName}
        </AppText>
        {progress < 1 ? (
            <ProgressIndicator label="Upload" value={progress} style={styles.bar} />
        ) : (
            <ActivityIndicator aria-label="Working" color={colors.accent} />
        )}
        <AppText variant="secondary" style={styles.text}>
            {dryRun ? 'Nothing is saved yet.' : 'Either every row is saved, or none is.'}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        flex: 1,
        gap: spacing.lg,
        justifyContent: 'center',
        padding: spacing.xl,
    },
    text: { alignSelf: 'stretch', textAlign: 'center' },
    bar: { width: 260 },
});

export default ImportProgress;
