// One audit event: what happened, who did it and when, and the values. `title` names the event.
import { StyleSheet, View } from 'react-native';

import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { colors, spacing } from '../../theme/tokens';
import { getFieldLabel, isValueSet } from '../../utils/fieldDisplay';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../ui/AppText';
import InitialsAvatar from '../ui/InitialsAvatar';
import RowContainer from '../ui/RowContainer';
import VectorIcon from '../ui/VectorIcon';
import { listShownFieldNames } from './auditEventFields';

const describeChanges = (event, formatField) =>
    listShownFieldNames(event)
        .map((name) => {
            const [oldText, newText] = [event.oldValues, event.newValues].map((values) =>
                formatField(name, values[name], event.titles),
            );
            return `${getFieldLabel(name)}: ${oldText} → ${newText}`;
        })
        .join('\n');

const describeValues = (event, formatField) => {
    const { oldValues, newValues, titles } = event;
    const values = { ...oldValues, ...newValues };
    const details = listShownFieldNames(event)
        .filter((name) => isValueSet(values[name]))
        .map((name) => `${getFieldLabel(name)}: ${formatField(name, values[name], titles)}`);
    return joinDetails(details);
};

const AuditEventRow = ({ event, title, onPress }) => {
    const formatField = useFieldFormatter();
    const userName = event.userName ?? 'Former member';
    const description = (event.action === 'update' ? describeChanges : describeValues)(
        event,
        formatField,
    );
    return (
        <RowContainer onPress={onPress}>
            <View style={styles.avatar}>
                <InitialsAvatar name={userName} />
            </View>
            <View style={styles.body}>
                <AppText variant="emphasis">{title}</AppText>
                {description ? <AppText variant="secondary">{description}</AppText> : null}
                <AppText variant="caption">
                    {joinDetails([userName, formatField('createdAt', event.createdAt)])}
                </AppText>
            </View>
            {onPress && <VectorIcon name="chevron-right" color={colors.faintIcon} />}
        </RowContainer>
    );
};

const styles = StyleSheet.create({
    avatar: { alignSelf: 'flex-start', paddingTop: spacing.xs },
    body: { flex: 1, gap: 2 },
});

export default AuditEventRow;
