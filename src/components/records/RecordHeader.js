// The top of a detail pane: title, status, sync badge and `actions`, over a line of `children`.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import StatusIndicator from '../ui/StatusIndicator';

// A longer title uses the smaller variant, so that it does not fill a phone's screen.
const MAX_DISPLAY_TITLE_LENGTH = 40;

const RecordHeader = ({ record, title, status, actions, children }) => (
    <View style={styles.header}>
        <View style={styles.body}>
            <View style={[styles.line, styles.titleLine]}>
                <AppText
                    variant={title?.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
                    role="heading"
                    style={styles.title}
                >
                    {title}
                </AppText>
                {status && <StatusIndicator {...status} />}
                <SyncBadge record={record} />
            </View>
            <View style={styles.line}>{children}</View>
        </View>
        {actions}
    </View>
);

const styles = StyleSheet.create({
    header: { alignItems: 'flex-start', flexDirection: 'row' },
    body: { flex: 1, gap: 2 },
    line: { alignItems: 'center', columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
    titleLine: { columnGap: spacing.md },
    title: { maxWidth: '100%' },
});

export default RecordHeader;
