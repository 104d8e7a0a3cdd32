import { getChangedFields } from '@firmstead/domain/changes';
import { normalizePhoneField } from '@firmstead/domain/phones';
import { getStageChangedAt } from '@firmstead/domain/stages';
import { assertCandidateMovable, buildHiredEmployee } from '@firmstead/domain/talent/recruiting';
import { getReferencedRecord } from '../../database/references.js';
import { createEmployee } from '../hr/employees.service.js';
import { candidateRepository } from './candidates.repository.js';
import { openingRepository } from './openings.repository.js';

const hireCandidate = async (context, candidate) => {
    const opening = await getReferencedRecord(context, openingRepository, candidate, 'openingId');
    return createEmployee(context, buildHiredEmployee(candidate, opening));
};

export const createCandidate = async (context, input) => {
    const values = normalizePhoneField(input, context.organization.country);
    const employee = values.stage === 'hired' ? await hireCandidate(context, values) : undefined;
    return candidateRepository.insertRecord(context, {
        ...values,
        employeeId: employee?.id,
        stageChangedAt: context.now.toISOString(),
    });
};

/** A repeated `stage: 'hired'` is not a change, so it creates no second employee. */
export const updateCandidate = async (context, candidate, input) => {
    const values = normalizePhoneField(input, context.organization.country);
    const changes = getChangedFields(candidate, values);
    if (changes.stage) {
        assertCandidateMovable(candidate);
    }
    const employee =
        changes.stage === 'hired'
            ? await hireCandidate(context, { ...candidate, ...changes })
            : undefined;
    return candidateRepository.updateRecord(context, candidate, {
        ...changes,
        employeeId: employee?.id,
        stageChangedAt: getStageChangedAt(candidate, changes, context.now.toISOString()),
    });
};
