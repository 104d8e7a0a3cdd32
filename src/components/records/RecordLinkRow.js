// A row that names another record and opens it.
import { getResource } from '@firmstead/domain/resources';
import { useReferencedRecord } from '../../hooks/useRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import ListRow from '../ui/ListRow';

const RecordLinkRow = ({ resourceName, id, ...rowProps }) => {
    const { label, getTitle } = getResource(resourceName);
    const record = useReferencedRecord(resourceName, id);
    const { getRecordLink } = useRecordNavigation();
    return (
        <ListRow
            title={record ? getTitle(record) : label}
            onPress={getRecordLink(resourceName, id)}
            {...rowProps}
        />
    );
};

export default RecordLinkRow;
