// The audit log's filters. `filters` holds the query parameters, and `onChange` receives new ones.
import { StyleSheet, View } from 'react-native';

import { AUDIT_ACTION_LABELS } from '@firmstead/domain/audit/auditEvents';
import { indexByField } from '@firmstead/domain/objects';
import { membershipResource } from '@firmstead/domain/organization/memberships';
import { RESOURCES } from '@firmstead/domain/resources';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { spacing } from '../../theme/tokens';
import { convertLabelsToOptions } from '../../utils/options';
import DateInput from '../ui/DateInput';
import SelectInput from '../ui/SelectInput';

const ACTION_OPTIONS = convertLabelsToOptions(AUDIT_ACTION_LABELS);

const RESOURCE_OPTIONS = RESOURCES.map(({ name, label }) => ({ value: name, label })).sort(
    (first, second) => first.label.localeCompare(second.label),
);

const useUserOptions = () => {
    const memberships = useCompleteRecordList('memberships').records.filter(({ userId }) => userId);
    return [...indexByField(memberships, 'userId').values()].map((membership) => ({
        value: membership.userId,
        label: membershipResource.getTitle(membership),
    }));
};

const AuditLogFilters = ({ filters, onChange }) => {
    const userOptions = useUserOptions();
    const getInputProps = (name) => ({
        value: filters[name],
        onChange: (value) => onChange({ ...filters, [name]: value ?? undefined }),
        isClearable: true,
        isLabelHidden: true,
        style: styles.filter,
    });
    return (
        <View style={styles.filters}>
            <SelectInput
                label="Kind of record"
                placeholder="All records"
                options={RESOURCE_OPTIONS}
                {...getInputProps('resource')}
            />
            <SelectInput
                label="Action"
                placeholder="All actions"
                options={ACTION_OPTIONS}
                {...getInputProps('action')}
            />
            <DateInput label="From" placeholder="From" {...getInputProps('from')} />
            <DateInput label="To" placeholder="To" {...getInputProps('to')} />
            <SelectInput
                label="Member"
                placeholder="Everyone"
                options={userOptions}
                {...getInputProps('userId')}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, width: '100%' },
    filter: { flexBasis: 160, flexGrow: 1 },
});

export default AuditLogFilters;
