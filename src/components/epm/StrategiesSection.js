// The rich-text notes on one goal, newest first.
import { StyleSheet, View } from 'react-native';

import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatPastInstant } from '../../utils/dateDisplay';
import RecordMenu from '../records/RecordMenu';
import RichText from '../rich-text/RichText';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import HintRow from '../ui/HintRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import RowContainer from '../ui/RowContainer';

const StrategiesSection = ({ goalId }) => {
    const session = useSession();
    const { openRecordForm } = useRecordNavigation();
    const { records: strategies, ...loadState } = useCompleteRecordList('strategies', { goalId });

    return (
        <ListSection
            title="Strategies"
            actionLabel="Add strategy"
            onAction={() => openRecordForm('strategies', { initialValues: { goalId } })}
        >
            {strategies.map((strategy) => (
                <RowContainer key={strategy.id} style={styles.row}>
                    <View style={styles.body}>
                        <RichText html={strategy.text} />
                        <View style={styles.captionLine}>
                            <AppText variant="caption">
                                Added {formatPastInstant(strategy.createdAt, session)}
                            </AppText>
                            <SyncBadge record={strategy} />
                        </View>
                    </View>
                    <RecordMenu resourceName="strategies" record={strategy} />
                </RowContainer>
            ))}
            {strategies.length === 0 && (
                <LoadBoundary loadState={loadState}>
                    <HintRow text="Note how you plan to reach this goal." />
                </LoadBoundary>
            )}
        </ListSection>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start', gap: spacing.xs, paddingRight: spacing.xs },
    captionLine: {
        alignItems: 'center',
        columnGap: spacing.sm,
        flexDirection: 'row',
        flexWrap: 'wrap',
    },
    body: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});

export default StrategiesSection;
