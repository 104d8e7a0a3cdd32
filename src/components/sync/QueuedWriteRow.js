// One pending or failed write: what it changes, what was typed, and what the user can do about it.
import { StyleSheet, View } from 'react-native';

import { getResource } from '@firmstead/domain/resources';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatPastInstant } from '../../utils/dateDisplay';
import { describeRequestError } from '../../utils/errorMessages';
import { getFieldLabel, isValueSet } from '../../utils/fieldDisplay';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import StatusIndicator from '../ui/StatusIndicator';
import { useWriteActions } from './useWriteActions';

const VERBS_BY_METHOD = { POST: 'Add', PATCH: 'Edit', DELETE: 'Delete' };
const INTERNAL_FIELDS = ['id', 'ownerResource'];

const describeWrite = ({ method, resourceName, title }) => {
    const action = `${VERBS_BY_METHOD[method]} ${getResource(resourceName).label.toLowerCase()}`;
    return title ? `${action}: ${title}` : action;
};

const listEnteredFields = ({ method, body = {} }) =>
    Object.entries(body).filter(
        ([name, value]) =>
            !INTERNAL_FIELDS.includes(name) && (method === 'PATCH' || isValueSet(value)),
    );

const getOrganizationName = (memberships, orgId) =>
    memberships?.find(({ organization }) => organization.id === orgId)?.organization.name ??
    'another firm';

const QueuedWriteRow = ({ write }) => {
    const { memberships, organization, timeZone, today } = useSession();
    const formatValue = useFieldFormatter();
    const description = describeWrite(write);
    const actions = useWriteActions(write, description);

    const timeText = formatPastInstant(write.createdAt, { timeZone, today });
    const originText =
        write.orgId === organization?.id
            ? ''
            : ` in ${getOrganizationName(memberships, write.orgId)}`;
    return (
        <View style={styles.row}>
            <View style={styles.body}>
                <AppText variant="emphasis">{description}</AppText>
                <StatusIndicator
                    label={`${write.error ? 'Not saved' : 'Pending'} · made ${timeText}${originText}`}
                    tone={write.error ? 'danger' : 'warning'}
                />
                {write.error && (
                    <AppText variant="secondary" tone="danger">
                        {describeRequestError(write.error)}
                    </AppText>
                )}
                {listEnteredFields(write).map(([name, value]) => (
                    <AppText key={name} variant="secondary" selectable>
                        {getFieldLabel(name)}: {formatValue(name, value)}
                    </AppText>
                ))}
            </View>
            <View style={styles.actions}>
                {actions.map((action) => (
                    <ActionButton key={action.label} {...action} />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        alignItems: 'flex-start',
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.md,
        padding: spacing.lg,
    },
    body: { flexBasis: 280, flexGrow: 1, flexShrink: 1, gap: 2 },
    actions: { flexDirection: 'row', gap: spacing.sm },
});

export default QueuedWriteRow;
