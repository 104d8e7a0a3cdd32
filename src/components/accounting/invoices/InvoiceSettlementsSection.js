// An invoice's payments or credit notes. `settlementType` is one of settlementTypes.js.
import { formatAmount } from '@firmstead/domain/money';
import { useCompleteRecordList } from '../../../hooks/useRecordList';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { formatDate } from '../../../utils/dateDisplay';
import { joinDetails } from '../../../utils/textFormat';
import ListRow from '../../ui/ListRow';
import ListSection from '../../ui/ListSection';
import LoadBoundary from '../../ui/LoadBoundary';

const InvoiceSettlementsSection = ({ invoice, settlementType }) => {
    const { resourceName, title, icon, getLabel, getStatus } = settlementType;
    const { records, ...loadState } = useCompleteRecordList(resourceName, {
        invoiceId: invoice.id,
        sort: 'date',
    });
    const { getRecordLink } = useRecordNavigation();
    const { isCompact } = useWindowSizeClass();
    const getSubtitle = ({ date, entryNumber }) =>
        joinDetails([formatDate(date), !isCompact && `entry ${entryNumber}`]);

    if (records.length === 0) {
        return (
            invoice[settlementType.invoiceField] > 0 && (
                <ListSection title={title}>
                    <LoadBoundary loadState={loadState} />
                </ListSection>
            )
        );
    }
    return (
        <ListSection title={title}>
            {records.map((settlement) => (
                <ListRow
                    key={settlement.id}
                    icon={icon}
                    title={getLabel(settlement)}
                    subtitle={getSubtitle(settlement)}
                    value={formatAmount(settlement.amount)}
                    status={getStatus?.(settlement)}
                    onPress={getRecordLink(resourceName, settlement.id)}
                />
            ))}
        </ListSection>
    );
};

export default InvoiceSettlementsSection;
