import { isDealOverdue } from '@firmstead/domain/crm/deals';
import { formatAmount } from '@firmstead/domain/money';
import { useOpenDialog } from '../../context/DialogContext';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';
import RecordDetailLayout from '../records/RecordDetailLayout';
import RecordLinkRow from '../records/RecordLinkRow';
import FooterBar from '../ui/FooterBar';
import ListSection from '../ui/ListSection';
import MetricPanel from '../ui/MetricPanel';
import { describeDealDate, getDealStatus, hasAnyInvoice, isDealInvoiced } from './dealDisplay';
import DealInvoiceDialog from './DealInvoiceDialog';
import DealInvoicesSection from './DealInvoicesSection';
import { useDealMoves } from './useDealMoves';

const DealDetailPane = ({ record: deal, loadState, onClose }) => {
    const session = useSession();
    const openDialog = useOpenDialog();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('deals.update');
    const canInvoice = usePermission('invoices.create') && deal.stage === 'won';
    const canLogInteraction = usePermission('interactions.create');
    const moves = useDealMoves();
    const invoices = useCompleteRecordList('invoices', { dealId: deal.id });
    const deleteItem = useDeleteMenuItem('deals', deal, onClose, {
        disabledReason: hasAnyInvoice(deal, invoices.records) && 'It has an invoice',
    });

    const isInvoiced = isDealInvoiced(deal, invoices.records);
    const logInteraction = () =>
        openRecordForm('interactions', { initialValues: { customerId: deal.customerId } });
    const metrics = [
        { label: `Value, ${session.organization.currency}`, value: formatAmount(deal.value) },
        {
            label: 'Expected close',
            value: deal.expectedClose ? formatDate(deal.expectedClose) : 'Not set',
            tone: isDealOverdue(deal, session.today) && 'danger',
        },
    ];
    const actions = [
        canEdit && {
            label: 'Move to',
            variant: canInvoice ? 'secondary' : 'primary',
            onPress: () => moves.chooseStage(deal),
        },
        canInvoice && {
            label: isInvoiced ? 'Invoice again' : 'Create invoice',
            variant: isInvoiced ? 'secondary' : 'primary',
            onPress: () => openDialog(DealInvoiceDialog, { deal }),
        },
    ];

    return (
        <RecordDetailLayout
            resourceName="deals"
            record={deal}
            loadState={loadState}
            subtitle={describeDealDate(deal, session)}
            status={getDealStatus(deal)}
            onEdit={canEdit && (() => openRecordForm('deals', { record: deal }))}
            menuItems={[deleteItem]}
            footer={<FooterBar errorMessage={moves.errorMessage} actions={actions} />}
        >
            <MetricPanel metrics={metrics} />
            <ListSection
                title="Customer"
                actionLabel="Log interaction"
                onAction={canLogInteraction && logInteraction}
            >
                <RecordLinkRow
                    resourceName="customers"
                    id={deal.customerId}
                    fallbackTitle={deal.customerName}
                    icon="domain"
                />
            </ListSection>
            <DealInvoicesSection title="Invoices" deal={deal} list={invoices} />
        </RecordDetailLayout>
    );
};

export default DealDetailPane;
