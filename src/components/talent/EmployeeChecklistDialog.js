// Chooses several active employees. `onSelect` receives their ids.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVE_EMPLOYEES_QUERY } from '@firmstead/domain/hr/employees';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { colors, panelStyle, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../ui/AppText';
import DialogLayout from '../ui/DialogLayout';
import EmptyListMessage from '../ui/EmptyListMessage';
import ListRow from '../ui/ListRow';
import LoadBoundary from '../ui/LoadBoundary';
import SearchInput from '../ui/SearchInput';
import TextLink from '../ui/TextLink';
import VectorIcon from '../ui/VectorIcon';
import VirtualList from '../ui/VirtualList';

const EmployeeChecklistDialog = ({ initialIds, excludedIds, onSelect, onClose }) => {
    const [search, setSearch] = useState('');
    const [selectedIds, setSelectedIds] = useState(initialIds);
    const list = useCompleteRecordList('employees', { ...ACTIVE_EMPLOYEES_QUERY, search });
    const employees = list.records.filter(({ id }) => !excludedIds.has(id));

    const emptyHint =
        list.records.length > 0
            ? 'Everyone already has this course to do.'
            : 'There are no employees yet. HR adds them, or you can hire a candidate.';

    const selectAll = () =>
        setSelectedIds([...new Set([...selectedIds, ...employees.map(({ id }) => id)])]);
    const confirmSelection = () => {
        onClose();
        onSelect(selectedIds);
    };

    const renderEmployee = ({ id, name, jobTitle, department }) => {
        const isSelected = selectedIds.includes(id);
        return (
            <ListRow
                leading={
                    <VectorIcon
                        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        size={24}
                        color={isSelected ? colors.accent : colors.captionText}
                    />
                }
                title={name}
                subtitle={joinDetails([jobTitle, department])}
                subtitleLineCount={2}
                hasChevron={false}
                isSelected={isSelected}
                onPress={() =>
                    setSelectedIds(
                        isSelected
                            ? selectedIds.filter((otherId) => otherId !== id)
                            : [...selectedIds, id],
                    )
                }
            />
        );
    };

    return (
        <DialogLayout
            title="Employees"
            actions={[
                { label: 'Cancel', variant: 'secondary', onPress: onClose },
                { label: 'Done', onPress: confirmSelection },
            ]}
            onDismiss={confirmSelection}
        >
            <SearchInput
                placeholder="Search name, job or department"
                value={search}
                onChangeText={setSearch}
            />
            <View style={styles.selectionBar}>
                <AppText variant="secondary" style={styles.count}>
                    {selectedIds.length} selected
                </AppText>
                <TextLink label="Clear" onPress={() => setSelectedIds([])} />
                <TextLink label="Select all" onPress={selectAll} />
            </View>
            <View style={styles.list}>
                <LoadBoundary loadState={list}>
                    <VirtualList
                        rows={employees}
                        renderRow={renderEmployee}
                        loadState={list}
                        ListEmptyComponent={
                            <EmptyListMessage
                                message={search ? 'Nobody matches that search.' : emptyHint}
                            />
                        }
                    />
                </LoadBoundary>
            </View>
        </DialogLayout>
    );
};

const styles = StyleSheet.create({
    selectionBar: { alignItems: 'center', flexDirection: 'row', gap: spacing.xl },
    count: { flex: 1 },
    list: { ...panelStyle, flexShrink: 1, height: 360 },
});

export default EmployeeChecklistDialog;
