import { StyleSheet, View } from 'react-native';

import { getLocalDate } from '@firmstead/domain/timeZones';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatListDate } from '../../utils/dateDisplay';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import RatingStars from './RatingStars';

const CandidateCardContent = ({ record: candidate }) => {
    const { today, timeZone } = useSession();
    const stageDate = getLocalDate(candidate.stageChangedAt, timeZone);
    return (
        <>
            <AppText variant="emphasis" numberOfLines={2}>
                {candidate.name}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
                {candidate.openingTitle}
            </AppText>
            <View style={styles.details}>
                <RatingStars rating={candidate.rating} />
                <AppText variant="caption">{formatListDate(stageDate, today)}</AppText>
                {candidate.attachmentId && <Badge icon="paperclip" label="Résumé" />}
                <SyncBadge record={candidate} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    details: { alignItems: 'flex-start', gap: 2, marginTop: spacing.sm },
});

export default CandidateCardContent;
