import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../theme/tokens';

const LoadingIndicator = () => (
    <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.indicator} />
);

const styles = StyleSheet.create({
    indicator: { paddingVertical: 48 },
});

export default LoadingIndicator;
