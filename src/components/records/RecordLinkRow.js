// A row that names another record and opens it. `fallbackTitle` shows until that record is stored.
import { getResource } from '@firmstead/domain/resources';
import { useReferencedRecord } from '../../hooks/useRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import ListRow from '../ui/ListRow';

const RecordLinkRow = ({ resourceName, id, fallbackTitle, ...rowProps }) => {
    const { label, getTitle } = getResource(resourceName);
    const record = useReferencedRecord(resourceName, id);
    const { getRecordLink } = useRecordNavigation();
    return (
        <ListRow
            title={record ? getTitle(record) : (fallbackTitle ?? label)}
            onPress={getRecordLink(resourceName, id)}
            {...rowProps}
        />
    );
};

export default RecordLinkRow;
