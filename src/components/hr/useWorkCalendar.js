import { useMemo } from 'react';

import { buildWorkCalendar } from '@firmstead/domain/hr/workCalendar';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';

/** Returns the organization's `calendar`, with the load state of its holidays. */
export const useWorkCalendar = () => {
    const { workWeek } = useSession().organization;
    const { records: holidays, ...loadState } = useCompleteRecordList('holidays');
    const calendar = useMemo(() => buildWorkCalendar({ workWeek }, holidays), [workWeek, holidays]);
    return { ...loadState, calendar };
};
