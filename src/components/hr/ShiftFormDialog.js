// Records a shift for an employee, or corrects one with a reason.
import { useFormContext, useWatch } from 'react-hook-form';

import { buildShiftTimestamps, calculateElapsedMinutes } from '@firmstead/domain/hr/shifts';
import { getLocalDate, getLocalTime } from '@firmstead/domain/timeZones';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import RecordFormDialog from '../records/RecordFormDialog';
import DateInput from '../ui/DateInput';
import FieldRow from '../ui/FieldRow';
import TextInputField from '../ui/TextInputField';
import TimeInputField from '../ui/TimeInputField';
import EmployeeSelectField from './EmployeeSelectField';
import { formatElapsedTime } from './hrFormat';

export const DEFAULT_SHIFT_TIMES = { clockInTime: '09:00', clockOutTime: '17:00' };

const describeDuration = ({ clockIn, clockOut }, timeZone) => {
    const duration = formatElapsedTime(calculateElapsedMinutes(clockIn, clockOut));
    const isOvernight = getLocalDate(clockOut, timeZone) !== getLocalDate(clockIn, timeZone);
    return isOvernight ? `${duration}, ends the next day` : duration;
};

const ShiftTimeFields = () => {
    const { timeZone } = useSession();
    const { setValue } = useFormContext();
    const [clockIn, clockOut] = useWatch({ name: ['clockIn', 'clockOut'] });
    const localTimes = {
        date: getLocalDate(clockIn, timeZone),
        clockInTime: getLocalTime(clockIn, timeZone),
        clockOutTime: clockOut && getLocalTime(clockOut, timeZone),
    };

    const changeTimes = (fieldNames, changes) => {
        const timestamps = buildShiftTimestamps({ ...localTimes, ...changes }, timeZone);
        for (const name of fieldNames) {
            setValue(name, timestamps[name], { shouldDirty: true, shouldValidate: true });
        }
    };

    return (
        <>
            <DateInput
                label="Day"
                datePattern="EEE d MMM yyyy"
                value={localTimes.date}
                onChange={(date) => changeTimes(['clockIn', 'clockOut'], { date })}
            />
            <FieldRow>
                <TimeInputField
                    name="clockIn"
                    label="Start"
                    timeZone={timeZone}
                    onChangeTime={(clockInTime) =>
                        changeTimes(['clockIn', 'clockOut'], { clockInTime })
                    }
                />
                <TimeInputField
                    name="clockOut"
                    label="End"
                    placeholder="No clock-out"
                    hint={clockOut && describeDuration({ clockIn, clockOut }, timeZone)}
                    timeZone={timeZone}
                    defaultTime={DEFAULT_SHIFT_TIMES.clockOutTime}
                    isClearable
                    onChangeTime={(clockOutTime) => changeTimes(['clockOut'], { clockOutTime })}
                />
            </FieldRow>
        </>
    );
};

const ShiftFormDialog = (props) => {
    const { today, timeZone } = useSession();
    const canChooseEmployee = usePermission('attendance.create');
    const { record } = props;
    const emptyValues = {
        ...buildShiftTimestamps(
            { date: today, ...DEFAULT_SHIFT_TIMES, clockOutTime: null },
            timeZone,
        ),
        ...(record ? { correctionReason: '' } : { employeeId: null }),
    };

    return (
        <RecordFormDialog
            resourceName="attendance"
            title={record && `Correct ${record.employeeName}’s shift`}
            emptyValues={emptyValues}
            {...props}
        >
            {!record && canChooseEmployee && <EmployeeSelectField addLabel="Add employee" />}
            <ShiftTimeFields />
            {record && (
                <TextInputField
                    name="correctionReason"
                    label="Reason"
                    hint="For example, forgot to clock out. The employee can read it."
                />
            )}
        </RecordFormDialog>
    );
};

export default ShiftFormDialog;
