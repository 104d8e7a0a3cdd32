import { getDueDay, getNextDueDate } from '@firmstead/domain/accounting/obligations';
import { getChangedFields } from '@firmstead/domain/changes';
import { MAX_DATE } from '@firmstead/domain/limits';
import { pickFields } from '@firmstead/domain/objects';
import { obligationRepository } from './obligations.repository.js';

/** Adds the server-owned fields that follow from a new `dueDate` or `status` in `changes`. */
const addDependentFields = (context, changes) => ({
    ...changes,
    ...(changes.dueDate && { dueDay: getDueDay(changes.dueDate) }),
    ...(changes.status && { filedDate: changes.status === 'filed' ? context.today : null }),
});

/** A filed recurring obligation creates its successor once, however often it is reopened. */
const createNextOccurrence = async (context, obligation) => {
    const { status, recurrence, hasNextOccurrence } = obligation;
    if (status !== 'filed' || recurrence === 'none' || hasNextOccurrence) {
        return obligation;
    }
    const dueDate = getNextDueDate(obligation);
    if (dueDate > MAX_DATE) {
        return obligation;
    }
    await obligationRepository.insertRecord(context, {
        ...pickFields(obligation, ['title', 'recurrence', 'dueDay']),
        dueDate,
        status: 'open',
    });
    return obligationRepository.updateRecord(context, obligation, { hasNextOccurrence: true });
};

export const createObligation = async (context, input) => {
    const values = addDependentFields(context, input);
    return createNextOccurrence(context, await obligationRepository.insertRecord(context, values));
};

export const updateObligation = async (context, obligation, input) => {
    const changes = addDependentFields(context, getChangedFields(obligation, input));
    const updatedObligation = await obligationRepository.updateRecord(context, obligation, changes);
    return createNextOccurrence(context, updatedObligation);
};
