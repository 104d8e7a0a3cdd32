// A ListRow with buttons beside it. A screen reader cannot reach buttons inside a pressable row.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import ListRow from './ListRow';

const ActionRow = ({ children, ...rowProps }) => (
    <View style={styles.container}>
        <ListRow hasChevron={false} style={styles.row} {...rowProps} />
        {children}
    </View>
);

const styles = StyleSheet.create({
    container: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.xs },
    row: { flex: 1, paddingRight: spacing.md },
});

export default ActionRow;
