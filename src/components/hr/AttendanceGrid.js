// Loads and shows the attendance of the `employees` that match `search`, for one day or one week.
import { useMemo } from 'react';

import { MAX_EMPLOYEE_IDS_PER_QUERY } from '@firmstead/domain/hr/attendance';
import { employeeResource, isEmployedDuring } from '@firmstead/domain/hr/employees';
import { isInWorkWeek, listDates } from '@firmstead/domain/hr/workCalendar';
import { filterRecords } from '@firmstead/domain/listQuery';
import { MAX_RECORDS_PER_RESOURCE } from '../../config/storeLimits';
import Banner from '../ui/Banner';
import AttendanceTable from './AttendanceTable';
import { useAttendanceRows } from './useAttendanceRows';

const AttendanceGrid = ({ employees, search, from, to, emptyMessage }) => {
    // A large firm's week has more shifts than the device stores, and evicted ones would look absent.
    const isLimited = employees.length * listDates(from, to).length > MAX_RECORDS_PER_RESOURCE;
    const matches = useMemo(
        () => filterRecords(employeeResource, employees, { search }),
        [employees, search],
    );
    // Unless limited, everyone gets a row, which then keeps its identity while `search` changes.
    const loadedEmployees = useMemo(
        () =>
            isLimited
                ? matches
                      .filter((employee) => isEmployedDuring(employee, from, to))
                      .slice(0, MAX_EMPLOYEE_IDS_PER_QUERY)
                : employees,
        [employees, matches, from, to, isLimited],
    );
    const employeeIds = isLimited ? loadedEmployees.map(({ id }) => id) : undefined;
    const { rows, calendar, ...loadState } = useAttendanceRows(loadedEmployees, {
        from,
        to,
        employeeIds,
    });

    const dates = listDates(from, to).filter(
        (date, index) =>
            from === to ||
            isInWorkWeek(date, calendar) ||
            rows.some(({ days }) => days[index].status === 'present'),
    );
    const matchIds = new Set(matches.map(({ id }) => id));

    return (
        <>
            {isLimited && rows.length === MAX_EMPLOYEE_IDS_PER_QUERY && (
                <Banner
                    tone="info"
                    icon="information-outline"
                    message={`These are the first ${rows.length} people. Search to find others, or view one day.`}
                    isFullWidth
                />
            )}
            <AttendanceTable
                rows={rows.filter(({ id }) => matchIds.has(id))}
                dates={dates}
                loadState={loadState}
                emptyMessage={emptyMessage}
            />
        </>
    );
};

export default AttendanceGrid;
