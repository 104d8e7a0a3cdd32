import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';

const RowSeparator = () => <View style={styles.separator} />;

const styles = StyleSheet.create({
    separator: { backgroundColor: colors.divider, height: 1, marginLeft: spacing.lg },
});

export default RowSeparator;
