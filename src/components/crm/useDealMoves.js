import { useOpenDialog } from '../../context/DialogContext';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { showWriteConfirmation } from '../../utils/confirmations';
import { useStageMoves } from '../board/useStageMoves';
import { DEAL_STAGE_OPTIONS, getDealStatus } from './dealDisplay';
import DealInvoiceDialog from './DealInvoiceDialog';

/** useStageMoves for deals. Winning one opens the invoice prompt. */
export const useDealMoves = () => {
    const openDialog = useOpenDialog();
    const { updateRecord } = useRecordWrites('deals');

    const promptIfWon = ({ record: deal }) => {
        if (deal?.stage === 'won') {
            openDialog(DealInvoiceDialog, { deal });
        }
    };

    const saveStage = async (deal, stage) => {
        const result = await updateRecord(deal, { stage }, { onConflictResolved: promptIfWon });
        showWriteConfirmation(`Moved to ${getDealStatus({ stage }).label}`, result);
        if (!result.failedWrite) {
            promptIfWon(result);
        }
    };

    return useStageMoves({ resourceName: 'deals', stages: DEAL_STAGE_OPTIONS, saveStage });
};
