// Loads one record, and renders `DetailPane` with { record, loadState, onClose } once it exists.
import { useRecord } from '../../hooks/useRecord';
import LoadBoundary from '../ui/LoadBoundary';

const RecordLoader = ({ resourceName, id, DetailPane, onClose }) => {
    const { record, ...loadState } = useRecord(resourceName, id);
    return (
        <LoadBoundary loadState={loadState}>
            <DetailPane record={record} loadState={loadState} onClose={onClose} />
        </LoadBoundary>
    );
};

export default RecordLoader;
