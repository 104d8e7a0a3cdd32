import { useStore } from 'react-redux';

import { selectRecordTitle } from '../store/records.selectors';
import { formatFieldValue } from '../utils/fieldDisplay';
import { useSession } from './useSession';

/** Returns `(fieldName, value) => text`, which names a referenced record instead of its id. */
export const useFieldFormatter = () => {
    const store = useStore();
    const { timeZone } = useSession();
    const findRecordTitle = (id) => selectRecordTitle(store.getState(), id);
    return (fieldName, value) => formatFieldValue(fieldName, value, { timeZone, findRecordTitle });
};
