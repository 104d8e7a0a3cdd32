import { StyleSheet, View } from 'react-native';

import { INTERACTION_TYPE_LABELS } from '@firmstead/domain/crm/interactions';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatListDate, formatTime } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';
import RecordMenu from '../records/RecordMenu';
import RichText from '../rich-text/RichText';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import RowContainer from '../ui/RowContainer';
import VectorIcon from '../ui/VectorIcon';

const ICONS_BY_TYPE = {
    call: 'phone-outline',
    meeting: 'account-multiple-outline',
    email: 'email-outline',
    note: 'note-text-outline',
};

const InteractionRow = ({ record: interaction }) => {
    const { today, timeZone } = useSession();
    const { type, at, summary, userName } = interaction;
    const timeText = `${formatListDate(getLocalDate(at, timeZone), today)}, ${formatTime(at, timeZone)}`;
    return (
        <RowContainer style={styles.row}>
            <VectorIcon name={ICONS_BY_TYPE[type]} />
            <View style={styles.body}>
                <View style={styles.titleLine}>
                    <AppText variant="emphasis">{INTERACTION_TYPE_LABELS[type]}</AppText>
                    <AppText variant="caption">{joinDetails([timeText, userName])}</AppText>
                    <SyncBadge record={interaction} />
                </View>
                <RichText html={summary} variant="secondary" />
            </View>
            <RecordMenu resourceName="interactions" record={interaction} />
        </RowContainer>
    );
};

const styles = StyleSheet.create({
    row: { paddingRight: spacing.xs },
    body: { flex: 1, gap: 2 },
    titleLine: {
        alignItems: 'center',
        columnGap: spacing.sm,
        flexDirection: 'row',
        flexWrap: 'wrap',
    },
});

export default InteractionRow;
