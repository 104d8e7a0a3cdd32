// A status as a dot and a word.
import { StyleSheet, View } from 'react-native';

import { toneColors } from '../../theme/tokens';
import AppText from './AppText';

const StatusIndicator = ({ label, tone = 'neutral' }) => (
    <View accessible aria-label={`Status: ${label}`} style={styles.status}>
        <View style={[styles.dot, { backgroundColor: toneColors[tone].dot }]} />
        <AppText variant="status" tone={tone} numberOfLines={1} style={styles.label}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    status: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
    dot: { borderRadius: 4, height: 7, width: 7 },
    label: { flexShrink: 1 },
});

export default StatusIndicator;
