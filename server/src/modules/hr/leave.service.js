import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import {
    assertLeaveTransition,
    findLeaveViolation,
    hasApprovedLeaveStarted,
    truncateLeave,
} from '@firmstead/domain/hr/leaveRules';
import { listWorkingDates } from '@firmstead/domain/hr/workCalendar';
import { getReferencedRecord } from '../../database/references.js';
import {
    findLeaveAfterEmployment,
    leaveRequestRepository,
    loadLeaveData,
} from './leave.repository.js';
import { leaveTypeRepository } from './leaveTypes.repository.js';
import {
    assertIndependentManager,
    assertRolePermission,
    getTargetEmployee,
} from './ownRecords.service.js';

const UPDATE_PERMISSION = 'leave-requests.update';

/** Checks `request` against the employee's balance and other leave, and returns its working dates. */
const validateLeaveDates = async (context, request, employee) => {
    await getReferencedRecord(context, leaveTypeRepository, request, 'typeId');
    const leaveData = await loadLeaveData(context, employee);
    const violation = findLeaveViolation(request, leaveData);
    if (violation) {
        throw violation;
    }
    return listWorkingDates(request, leaveData.calendar);
};

const changesTypeOrDates = ({ typeId, start, end }) => Boolean(typeId || start || end);

/** An employee edits their pending request, and cancels leave that has not begun. */
const authorizeLeaveChanges = async (context, request, changes) => {
    const isApproval =
        changes.status === 'approved' ||
        (request.status === 'approved' && changesTypeOrDates(changes));
    if (isApproval || changes.status === 'rejected') {
        assertRolePermission(context, UPDATE_PERMISSION);
    }
    if (isApproval) {
        await assertIndependentManager(
            context,
            request,
            'Another manager has to approve your own leave.',
        );
    }
    if (hasApprovedLeaveStarted(request, context.today)) {
        assertRolePermission(context, UPDATE_PERMISSION, {
            status: 'This leave has begun. Ask HR to change it.',
        });
    }
};

const assertReasonHasRejection = ({ status, rejectionReason }) => {
    if (rejectionReason && status !== 'rejected') {
        throw new RuleViolationError(
            'unexpected_rejection_reason',
            'rejectionReason requires status rejected in the same request',
            { rejectionReason: 'A reason goes only with a rejection.' },
        );
    }
};

export const createLeaveRequest = async (context, input) => {
    const employee = await getTargetEmployee(context, input, 'leave-requests.create');
    const workingDates = await validateLeaveDates(context, input, employee);
    return leaveRequestRepository.insertRecord(context, {
        ...input,
        employeeId: employee.id,
        status: 'pending',
        workingDates,
    });
};

export const updateLeaveRequest = async (context, request, input) => {
    const employee = await getTargetEmployee(context, request, UPDATE_PERMISSION);
    const changes = getChangedFields(request, input);
    if (Object.keys(changes).length === 0) {
        return request;
    }
    await authorizeLeaveChanges(context, request, changes);
    assertLeaveTransition(request, changes.status ?? request.status);
    assertReasonHasRejection(changes);

    const needsRecount = changes.status === 'approved' || changesTypeOrDates(changes);
    const workingDates = needsRecount
        ? await validateLeaveDates(context, { ...request, ...changes }, employee)
        : request.workingDates;
    return leaveRequestRepository.updateRecord(context, request, { ...changes, workingDates });
};

/** Cancels leave that starts after `employee.endDate`, and shortens leave that spans it. */
export const truncateLeaveAfterEmployment = async (context, employee) => {
    for (const request of await findLeaveAfterEmployment(context, employee)) {
        const changes = truncateLeave(request, employee.endDate);
        await leaveRequestRepository.updateRecord(context, request, changes);
    }
};
