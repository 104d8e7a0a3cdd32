// Searches a resource for one record. With `addLabel`, a role that may create one can do so here.
import { useState } from 'react';

import { getResource } from '@firmstead/domain/resources';
import { usePermission } from '../../hooks/usePermission';
import { useRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import OptionListDialog from '../ui/OptionListDialog';

const RecordSelectDialog = ({
    resourceName,
    query,
    excludedIds = [],
    addLabel,
    ...dialogProps
}) => {
    const [search, setSearch] = useState('');
    const list = useRecordList(resourceName, { ...query, search });
    const canCreate = usePermission(`${resourceName}.create`);
    const { openRecordForm } = useRecordNavigation();
    const { getTitle, getDescription, searchFields } = getResource(resourceName);

    const addRecord = () => {
        const titleField = searchFields.includes('name') ? 'name' : searchFields[0];
        dialogProps.onClose();
        openRecordForm(resourceName, {
            initialValues: { [titleField]: search },
            onSaved: (record) => dialogProps.onSelect(record.id),
        });
    };

    return (
        <OptionListDialog
            options={list.records
                .filter(({ id }) => !excludedIds.includes(id))
                .map((record) => ({
                    value: record.id,
                    label: getTitle(record),
                    description: getDescription?.(record),
                }))}
            loadState={list}
            search={search}
            onSearchChange={setSearch}
            extraAction={
                addLabel && canCreate && { label: addLabel, icon: 'plus', onPress: addRecord }
            }
            {...dialogProps}
        />
    );
};

export default RecordSelectDialog;
