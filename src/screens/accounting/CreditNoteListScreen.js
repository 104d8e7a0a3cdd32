import CreditNoteDetailPane from '../../components/accounting/settlements/CreditNoteDetailPane';
import SettlementBrowser from '../../components/accounting/settlements/SettlementBrowser';
import { CREDIT_NOTE_TYPE } from '../../components/accounting/settlements/settlementTypes';

const CreditNoteListScreen = () => (
    <SettlementBrowser settlementType={CREDIT_NOTE_TYPE} DetailPane={CreditNoteDetailPane} />
);

export default CreditNoteListScreen;
