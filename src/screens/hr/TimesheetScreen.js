// Hours, days present and leave per person for a period, and their export for payroll.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addCalendarMonths, getMonthEnd, getMonthStart } from '@firmstead/domain/dates';
import { buildTimesheetTable } from '@firmstead/domain/hr/timesheet';
import { sumField } from '@firmstead/domain/objects';
import { formatCount } from '@firmstead/domain/text';
import { formatDateRange, formatDayCount, formatHourTotal } from '../../components/hr/hrFormat';
import { MISSED_CLOCK_OUT_STATUS } from '../../components/hr/statuses';
import NameCell from '../../components/records/NameCell';
import RecordTable from '../../components/records/RecordTable';
import Banner from '../../components/ui/Banner';
import DateInput from '../../components/ui/DateInput';
import DateStepper from '../../components/ui/DateStepper';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import FieldRow from '../../components/ui/FieldRow';
import ListPane from '../../components/ui/ListPane';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { useFileExport } from '../../hooks/useFileExport';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { joinDetails } from '../../utils/textFormat';

const buildNumberColumn = (title, renderCell) => ({
    title,
    width: 92,
    isNumeric: true,
    renderCell,
});

const COLUMNS = [
    {
        title: 'Employee',
        renderCell: ({ name, department }) => <NameCell name={name} subtitle={department} />,
    },
    buildNumberColumn('Days present', (row) => row.presentDays),
    buildNumberColumn('Leave days', (row) => row.leaveDays),
    buildNumberColumn('No clock-out', (row) => row.missedClockOutCount || ''),
    buildNumberColumn('Hours', (row) => formatHourTotal(row.workedMinutes)),
];

const getRowProps = ({ name, presentDays, leaveDays, workedMinutes, missedClockOutCount }) => ({
    title: name,
    subtitle: joinDetails([`${formatDayCount(presentDays)} present`, `${leaveDays} on leave`]),
    value: formatHourTotal(workedMinutes),
    status: missedClockOutCount > 0 && MISSED_CLOCK_OUT_STATUS,
});

const getMonthPeriod = (date) => ({ from: getMonthStart(date), to: getMonthEnd(date) });

const TimesheetScreen = () => {
    const { today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const { openRoute, openRecordForm } = useRecordNavigation();
    const canAddEmployee = usePermission('employees.create');
    const { shareCsv } = useFileExport();
    const [period, setPeriod] = useState(getMonthPeriod(today));
    const { data: timesheet, ...loadState } = useComputedResponse('/timesheet', period);

    const rows = timesheet?.rows.map((row) => ({ ...row, id: row.employeeId })) ?? [];
    const missedCount = sumField(rows, 'missedClockOutCount');

    const exportTimesheet = () =>
        shareCsv({
            title: `Timesheet ${period.from} to ${period.to}`,
            rows: buildTimesheetTable(timesheet),
        });
    const controls = (
        <>
            <DateStepper
                label={formatDateRange({ start: period.from, end: period.to }, today)}
                unitName="month"
                onStep={(step) => setPeriod(getMonthPeriod(addCalendarMonths(period.from, step)))}
                style={!isCompact && styles.stepper}
            />
            <View style={!isCompact && styles.dates}>
                <FieldRow>
                    <DateInput
                        label="From"
                        isLabelHidden
                        value={period.from}
                        onChange={(from) =>
                            setPeriod({
                                from,
                                to: from > period.to ? getMonthEnd(from) : period.to,
                            })
                        }
                    />
                    <DateInput
                        label="To"
                        isLabelHidden
                        value={period.to}
                        onChange={(to) =>
                            setPeriod({
                                from: to < period.from ? getMonthStart(to) : period.from,
                                to,
                            })
                        }
                    />
                </FieldRow>
            </View>
        </>
    );

    return (
        <ScreenLayout
            title="Timesheet"
            actions={
                <ToolbarAction
                    icon="export-variant"
                    label="Export CSV"
                    isDisabled={!timesheet}
                    onPress={exportTimesheet}
                />
            }
        >
            {missedCount > 0 && (
                <Banner
                    tone="warning"
                    message={`The hours leave out ${formatCount(missedCount, 'shift')} with no clock-out.`}
                    actionLabel="Review"
                    onAction={() => openRoute('Attendance', { view: 'missed-clock-outs' })}
                    isFullWidth
                />
            )}
            <ListPane controls={controls} isNarrow={isCompact}>
                <RecordTable
                    list={{ ...loadState, records: rows }}
                    columns={COLUMNS}
                    getRowProps={getRowProps}
                    isNarrow={isCompact}
                    onSelect={({ id }) => openRoute('Employees', { selectedId: id })}
                    emptyMessage={
                        <EmptyListMessage
                            message="Nobody was employed in this period."
                            actionLabel="Add employee"
                            onAction={canAddEmployee && (() => openRecordForm('employees'))}
                        />
                    }
                />
            </ListPane>
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    stepper: { flexGrow: 1 },
    dates: { width: 360 },
});

export default TimesheetScreen;
