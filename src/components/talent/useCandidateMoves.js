import { isCandidateMovable } from '@firmstead/domain/talent/recruiting';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { showWriteConfirmation } from '../../utils/confirmations';
import { useStageMoves } from '../board/useStageMoves';
import { CANDIDATE_STAGE_OPTIONS, getCandidateStatus } from './recruitingDisplay';

/** useStageMoves for candidates. Hiring is final, so it asks first. */
export const useCandidateMoves = () => {
    const confirmAction = useConfirmation();
    const { updateRecord } = useRecordWrites('candidates');

    const updateStage = async (candidate, stage, confirmation) =>
        showWriteConfirmation(confirmation, await updateRecord(candidate, { stage }));

    const confirmHire = (candidate) =>
        confirmAction({
            title: `Hire ${candidate.name}?`,
            message: 'They become an employee, and HR adds their salary. This can’t be undone.',
            confirmLabel: 'Hire',
            onConfirm: () => updateStage(candidate, 'hired', `${candidate.name} is hired`),
        });

    const saveStage = (candidate, stage) =>
        stage === 'hired'
            ? confirmHire(candidate)
            : updateStage(candidate, stage, `Moved to ${getCandidateStatus({ stage }).label}`);

    return useStageMoves({
        resourceName: 'candidates',
        stages: CANDIDATE_STAGE_OPTIONS,
        saveStage,
        isMovable: isCandidateMovable,
    });
};
