// A horizontal bar. `value` and the optional `markerValue` are fractions from 0 to 1.
import { StyleSheet, View } from 'react-native';

import { colors, toneColors } from '../../theme/tokens';

const TRACK_HEIGHT = 6;
const MARKER_HEIGHT = 12;

const convertToPercent = (fraction) => Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

const ProgressIndicator = ({ value, tone = 'accent', markerValue, label, style }) => (
    <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={convertToPercent(value)}
        style={[styles.container, style]}
    >
        <View style={styles.track}>
            <View
                style={[
                    styles.fill,
                    { backgroundColor: toneColors[tone].dot, width: `${convertToPercent(value)}%` },
                ]}
            />
        </View>
        {markerValue !== undefined && (
            <View style={[styles.marker, { left: `${convertToPercent(markerValue)}%` }]} />
        )}
    </View>
);

const styles = StyleSheet.create({
    container: { height: MARKER_HEIGHT, justifyContent: 'center' },
    track: {
        backgroundColor: colors.divider,
        borderRadius: TRACK_HEIGHT / 2,
        height: TRACK_HEIGHT,
        overflow: 'hidden',
    },
    fill: { borderRadius: TRACK_HEIGHT / 2, height: TRACK_HEIGHT },
    marker: {
        backgroundColor: colors.secondaryText,
        height: MARKER_HEIGHT,
        marginLeft: -1,
        position: 'absolute',
        width: 2,
    },
});

export default ProgressIndicator;
