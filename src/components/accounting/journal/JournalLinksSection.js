// The records that a journal entry came from or led to.
import { usePermission } from '../../../hooks/usePermission';
import RecordLinkRow from '../../records/RecordLinkRow';
import ListSection from '../../ui/ListSection';
import { CREDIT_NOTE_TYPE, PAYMENT_TYPE } from '../settlements/settlementTypes';

const SETTLEMENT_LINKS = {
    payment: {
        resourceName: 'payments',
        icon: PAYMENT_TYPE.icon,
        subtitle: 'The payment behind this entry',
    },
    credit_note: {
        resourceName: 'credit-notes',
        icon: CREDIT_NOTE_TYPE.icon,
        subtitle: 'The credit behind this entry',
    },
};

// An automatic entry has no Reverse button of its own.
const REVERSAL_HINTS = {
    invoice: 'To undo this entry, void the invoice.',
    payment: 'To undo this entry, reverse the payment.',
};

const JournalLinksSection = ({ entry }) => {
    const canPost = usePermission('journal.post');
    const isReversible = canPost && entry.status === 'posted' && !entry.reversalOf;
    const settlementLink = SETTLEMENT_LINKS[entry.sourceType];
    const links = [
        { ...settlementLink, id: settlementLink && entry.sourceId },
        {
            resourceName: 'invoices',
            id: entry.invoiceId,
            icon: 'file-document-outline',
            subtitle: 'The invoice behind this entry',
        },
        {
            resourceName: 'journal',
            id: entry.reversalOf,
            icon: 'undo',
            subtitle: 'The entry that this one reverses',
        },
        {
            resourceName: 'journal',
            id: entry.reversedBy,
            icon: 'undo',
            subtitle: 'The reversal of this entry',
        },
    ].filter(({ id }) => id);

    return (
        links.length > 0 && (
            <ListSection
                title="Related"
                footnote={isReversible && REVERSAL_HINTS[entry.sourceType]}
            >
                {links.map((link) => (
                    <RecordLinkRow key={link.id} {...link} />
                ))}
            </ListSection>
        )
    );
};

export default JournalLinksSection;
