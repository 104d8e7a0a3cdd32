// Full-width rows of controls, for a ListPane.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';

const ControlStack = ({ children }) => <View style={styles.stack}>{children}</View>;

const styles = StyleSheet.create({
    stack: { gap: spacing.md, width: '100%' },
});

export default ControlStack;
