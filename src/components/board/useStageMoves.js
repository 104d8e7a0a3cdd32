import { getResource } from '@firmstead/domain/resources';
import { useOpenDialog } from '../../context/DialogContext';
import { useConcurrentAction } from '../../hooks/useConcurrentAction';
import { usePermission } from '../../hooks/usePermission';
import SelectDialog from '../ui/SelectDialog';

/**
 * How a board or a detail pane changes a record's stage. `saveStage(record, stage)` may throw a
 * RequestError. Returns { canMove, moveRecord, chooseStage, errorMessage, clearError }.
 */
export const useStageMoves = ({ resourceName, stages, saveStage, isMovable = () => true }) => {
    const openDialog = useOpenDialog();
    const canUpdate = usePermission(`${resourceName}.update`);
    const { runAction, errorMessage, clearError } = useConcurrentAction();

    const moveRecord = (record, stage) => runAction(() => saveStage(record, stage));

    const chooseStage = (record) =>
        openDialog(SelectDialog, {
            title: `Move “${getResource(resourceName).getTitle(record)}” to`,
            options: stages.filter(({ value }) => value !== record.stage),
            onSelect: (stage) => moveRecord(record, stage),
        });

    const canMove = (record) => canUpdate && isMovable(record);
    return { canMove, moveRecord, chooseStage, errorMessage, clearError };
};
