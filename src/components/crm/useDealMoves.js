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

    const showOutcome = (result) =>
        result.record.stage === 'won'
            ? openDialog(DealInvoiceDialog, { deal: result.record })
            : showWriteConfirmation(`Moved to ${getDealStatus(result.record).label}`, result);

    const saveStage = async (deal, stage) => {
        const result = await updateRecord(deal, { stage }, { onConflictResolved: showOutcome });
        if (!result.failedWrite) {
            showOutcome(result);
        }
    };

    return useStageMoves({ resourceName: 'deals', stages: DEAL_STAGE_OPTIONS, saveStage });
};
