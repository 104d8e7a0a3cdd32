import { MISSED_CLOCK_OUT_HOURS } from '@firmstead/domain/hr/shifts';
import { usePermission } from '../../hooks/usePermission';
import { useRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatPastInstant } from '../../utils/dateDisplay';
import RecordTable from '../records/RecordTable';
import EmptyListMessage from '../ui/EmptyListMessage';
import InitialsAvatar from '../ui/InitialsAvatar';
import { MISSED_CLOCK_OUT_STATUS } from './statuses';

const MissedClockOutList = ({ search }) => {
    const session = useSession();
    const list = useRecordList('attendance', { isClockOutMissed: true, search });
    const { openRoute, openRecordForm } = useRecordNavigation();
    const canCorrect = usePermission('attendance.update');

    const selectShift = (shift) =>
        canCorrect
            ? openRecordForm('attendance', { record: shift })
            : openRoute('Employees', { selectedId: shift.employeeId });
    const getRowProps = (shift) => ({
        leading: <InitialsAvatar name={shift.employeeName} />,
        title: shift.employeeName,
        subtitle: `Clocked in ${formatPastInstant(shift.clockIn, session)}`,
        status: MISSED_CLOCK_OUT_STATUS,
        hasChevron: true,
    });
    const emptyText = search
        ? 'Nothing matches. Try another search.'
        : `Nothing to correct. A shift appears here after ${MISSED_CLOCK_OUT_HOURS} hours without a clock-out.`;

    return (
        <RecordTable
            list={list}
            isNarrow
            getRowProps={getRowProps}
            onSelect={selectShift}
            emptyMessage={<EmptyListMessage icon="clock-check-outline" message={emptyText} />}
        />
    );
};

export default MissedClockOutList;
