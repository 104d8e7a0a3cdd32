import { useState } from 'react';

import { getResource } from '@firmstead/domain/resources';
import { useOpenDialog } from '../../context/DialogContext';
import { usePermission } from '../../hooks/usePermission';
import { ignoreRequestError } from '../../services/RequestError';
import { describeRequestError } from '../../utils/errorMessages';
import SelectDialog from '../ui/SelectDialog';

/**
 * How a board or a detail pane changes a record's stage. `saveStage(record, stage)` may throw a
 * RequestError. Returns { canMove, moveRecord, chooseStage, errorMessage }.
 */
export const useStageMoves = ({ resourceName, stages, saveStage, isMovable = () => true }) => {
    const openDialog = useOpenDialog();
    const canUpdate = usePermission(`${resourceName}.update`);
    const [errorMessage, setErrorMessage] = useState(null);

    // useAction would ignore a card that is dropped while an earlier move is being sent.
    const moveRecord = async (record, stage) => {
        setErrorMessage(null);
        try {
            await saveStage(record, stage);
        } catch (error) {
            ignoreRequestError(error);
            setErrorMessage(describeRequestError(error));
        }
    };

    const chooseStage = (record) =>
        openDialog(SelectDialog, {
            title: `Move “${getResource(resourceName).getTitle(record)}” to`,
            options: stages.filter(({ value }) => value !== record.stage),
            onSelect: (stage) => moveRecord(record, stage),
        });

    const canMove = (record) => canUpdate && isMovable(record);
    return { canMove, moveRecord, chooseStage, errorMessage };
};
