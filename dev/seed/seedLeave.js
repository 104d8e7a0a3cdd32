// Holidays, and each employee's leave: decided in the past, and partly still pending ahead.
import { addCalendarDays, getLaterDate } from '@firmstead/domain/dates';
import { findLeaveViolation } from '@firmstead/domain/hr/leaveRules';
import { getCalendarYear } from '@firmstead/domain/hr/workCalendar';
import { holidayRepository } from '../../server/src/modules/hr/holidays.repository.js';
import { loadLeaveData } from '../../server/src/modules/hr/leave.repository.js';
import {
    createLeaveRequest,
    updateLeaveRequest,
} from '../../server/src/modules/hr/leave.service.js';
import { createLeaveAdjustment } from '../../server/src/modules/hr/leaveBalances.service.js';
import { findLeaveTypes } from '../../server/src/modules/hr/leaveTypes.repository.js';

const NOTICE_DAYS = 10;
const HORIZON_DAYS = 28;
const MAX_PENDING_DAYS = 4;

const HOLIDAY_NAMES_BY_DAY = {
    '02-21': 'Language Martyrs’ Day',
    '03-26': 'Independence Day',
    '04-14': 'Bengali New Year',
    '05-01': 'May Day',
    '12-16': 'Victory Day',
    '12-25': 'Christmas Day',
};

const ANNUAL_LEAVE = {
    typeName: 'Annual leave',
    maxLength: 7,
    notes: ['Family wedding', 'Visiting my parents', 'Moving house', 'School holidays', null],
};
const SICK_LEAVE = { typeName: 'Sick leave', maxLength: 3, notes: ['Fever', 'Dentist', null] };
const UNPAID_LEAVE = { typeName: 'Unpaid leave', maxLength: 2, notes: ['Personal matter'] };
const PAST_LEAVE_KINDS = [
    ANNUAL_LEAVE,
    ANNUAL_LEAVE,
    ANNUAL_LEAVE,
    SICK_LEAVE,
    SICK_LEAVE,
    UNPAID_LEAVE,
];

const findTypeId = (types, { typeName }) => types.find(({ name }) => name === typeName).id;

const seedPolicy = async (context, { today, employeesByRole, random }) => {
    const year = getCalendarYear(today);
    const holidays = [year - 2, year - 1, year, year + 1].flatMap((holidayYear) =>
        Object.entries(HOLIDAY_NAMES_BY_DAY).map(([day, name]) => ({
            name,
            date: `${holidayYear}-${day}`,
        })),
    );
    await holidayRepository.insertRecords(context, holidays);

    const typeId = findTypeId(await findLeaveTypes(context), ANNUAL_LEAVE);
    for (const employee of Object.values(employeesByRole)) {
        await createLeaveAdjustment(context, {
            employeeId: employee.id,
            typeId,
            year,
            days: random.getInteger(1, 4),
            reason: `Carried over from ${year - 1}`,
        });
    }
};

const pickDecision = (random) =>
    random.getNumber() < 0.9
        ? { status: 'approved' }
        : random.pickItem([
              { status: 'cancelled' },
              {
                  status: 'rejected',
                  rejectionReason: 'We’re short-handed for the handover that week.',
              },
          ]);

const pickRequestDate = ({ today, random }, start) => {
    const noticeDate = addCalendarDays(start, -NOTICE_DAYS);
    return noticeDate <= today
        ? noticeDate
        : addCalendarDays(today, -random.getInteger(1, MAX_PENDING_DAYS));
};

const seedRequest = async (context, { today, random }, { employee, start }) => {
    const kind = start > today ? ANNUAL_LEAVE : random.pickItem(PAST_LEAVE_KINDS);
    const leaveData = await loadLeaveData(context, employee);
    const input = {
        employeeId: employee.id,
        typeId: findTypeId(leaveData.types, kind),
        start,
        end: addCalendarDays(start, random.getInteger(0, kind.maxLength - 1)),
        note: random.pickItem(kind.notes),
    };
    if (findLeaveViolation(input, leaveData)) {
        return;
    }
    const request = await createLeaveRequest(context, input);
    if (start <= addCalendarDays(today, NOTICE_DAYS)) {
        const decision = kind === SICK_LEAVE ? { status: 'approved' } : pickDecision(random);
        await updateLeaveRequest(context, request, decision);
    }
};

export const seedLeave = async (demo) => {
    const { runAsRole, today, startDate, employees, employeesByRole, random } = demo;
    await runAsRole('hr', today, (context) => seedPolicy(context, demo));

    for (const employee of employees) {
        const approverRole = employee === employeesByRole.hr ? 'admin' : 'hr';
        const firstDate = addCalendarDays(getLaterDate(startDate, employee.hireDate), NOTICE_DAYS);
        let start = addCalendarDays(today, HORIZON_DAYS - random.getInteger(0, 60));
        while (start >= firstDate) {
            const request = { employee, start };
            await runAsRole(approverRole, pickRequestDate(demo, start), (context) =>
                seedRequest(context, demo, request),
            );
            start = addCalendarDays(start, -random.getInteger(45, 110));
        }
    }
};
