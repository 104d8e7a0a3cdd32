import { useStore } from 'react-redux';

import { selectRecordTitle } from '../store/records.selectors';
import { formatFieldValue } from '../utils/fieldDisplay';
import { useSession } from './useSession';

/**
 * Returns `(fieldName, value, knownTitles?) => text`, which names a referenced record instead of its
 * id. `knownTitles` names, by id, records that this device may not have stored.
 */
export const useFieldFormatter = () => {
    const store = useStore();
    const { timeZone } = useSession();
    return (fieldName, value, knownTitles = {}) =>
        formatFieldValue(fieldName, value, {
            timeZone,
            findRecordTitle: (id) => selectRecordTitle(store.getState(), id) ?? knownTitles[id],
        });
};
