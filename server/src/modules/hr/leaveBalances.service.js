import { RuleViolationError } from '@firmstead/domain/errors';
import { calculateLeaveBalances } from '@firmstead/domain/hr/leaveBalances';
import { getCalendarYear } from '@firmstead/domain/hr/workCalendar';
import { getReferencedRecord } from '../../database/references.js';
import { leaveAdjustmentRepository, loadLeaveData } from './leave.repository.js';
import { leaveTypeRepository } from './leaveTypes.repository.js';
import { getTargetEmployee } from './ownRecords.service.js';

export const listLeaveBalances = async (context, query) => {
    const employee = await getTargetEmployee(context, query, 'leave-requests.read');
    const year = query.year ?? getCalendarYear(context.today);
    const items = calculateLeaveBalances(year, await loadLeaveData(context, employee));
    return { items, nextCursor: null };
};

export const createLeaveAdjustment = async (context, input) => {
    const type = await getReferencedRecord(context, leaveTypeRepository, input, 'typeId');
    if (type.annualDays === null) {
        throw new RuleViolationError(
            'leave_type_uncapped',
            `leave type ${type.id} has no annualDays`,
            {
                typeId: 'This type has no limit, so it has no balance to adjust.',
            },
        );
    }
    return leaveAdjustmentRepository.insertRecord(context, input);
};
