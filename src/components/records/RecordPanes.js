// A list, `children`, beside the selected record's `DetailPane`. `selection` is useRecordSelection's.
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../theme/tokens';
import RecordLoader from './RecordLoader';

const RecordPanes = ({ resourceName, selection, DetailPane, children }) => {
    const { selectedId, isDetailOnly, closeDetail } = selection;
    return (
        <View style={styles.panes}>
            {!isDetailOnly && (
                <View style={selectedId ? styles.sideList : styles.pane}>{children}</View>
            )}
            {selectedId && (
                <View style={styles.pane}>
                    <RecordLoader
                        key={selectedId}
                        resourceName={resourceName}
                        id={selectedId}
                        DetailPane={DetailPane}
                        onClose={closeDetail}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    sideList: { borderRightColor: colors.border, borderRightWidth: 1, width: sizes.listPane },
});

export default RecordPanes;
