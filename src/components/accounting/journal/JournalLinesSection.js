// An entry's lines and their totals.
import { getAccountTitle } from '@firmstead/domain/accounting/accounts';
import { calculateEntryTotals } from '@firmstead/domain/accounting/journal';
import { useReferencedRecord } from '../../../hooks/useRecord';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import ListSection from '../../ui/ListSection';
import DebitCreditRow, { DebitCreditHeader } from './DebitCreditRow';

const JournalLineRow = ({ line }) => {
    const account = useReferencedRecord('accounts', line.accountId);
    const { getRecordLink } = useRecordNavigation();
    return (
        <DebitCreditRow
            title={account ? getAccountTitle(account) : 'Account not loaded'}
            debit={line.debit}
            credit={line.credit}
            onPress={getRecordLink('accounts', line.accountId)}
        />
    );
};

const JournalLinesSection = ({ lines }) => {
    const { totalDebit, totalCredit } = calculateEntryTotals(lines);
    return (
        <ListSection title="Lines">
            <DebitCreditHeader />
            {lines.map((line, index) => (
                <JournalLineRow key={index} line={line} />
            ))}
            <DebitCreditRow title="Total" debit={totalDebit} credit={totalCredit} isTotal />
        </ListSection>
    );
};

export default JournalLinesSection;
