import { formatAmount } from '@firmstead/domain/money';
import { useOpenDialog } from '../../../context/DialogContext';
import { usePermission } from '../../../hooks/usePermission';
import { useSession } from '../../../hooks/useSession';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { formatDate } from '../../../utils/dateDisplay';
import RecordDetailLayout from '../../records/RecordDetailLayout';
import FooterBar from '../../ui/FooterBar';
import MetricPanel from '../../ui/MetricPanel';
import ReversalDialog from '../ReversalDialog';
import SettlementLinksSection from './SettlementLinksSection';
import { PAYMENT_TYPE } from './settlementTypes';

const PaymentDetailPane = ({ record: payment, loadState }) => {
    const { currency } = useSession().organization;
    const openDialog = useOpenDialog();
    const isOffline = useIsOffline();
    const canReverse = usePermission('payments.reverse') && !payment.reversalDate;

    const openReversal = () =>
        openDialog(ReversalDialog, {
            title: `Reverse this payment of ${formatAmount(payment.amount)}?`,
            message: `${payment.customerName} will owe it again on ${payment.invoiceNumber}. The payment stays on record.`,
            submitLabel: 'Reverse payment',
            originalDate: payment.date,
            command: {
                url: `/payments/${payment.id}/reverse`,
                resourceName: 'payments',
                confirmation: 'Payment reversed',
            },
        });

    const footer = canReverse && (
        <FooterBar
            hint={
                isOffline ? 'Reversing needs a connection.' : 'For a bounced or mistaken payment.'
            }
            actions={[
                {
                    label: 'Reverse',
                    variant: 'secondary',
                    isDisabled: isOffline,
                    onPress: openReversal,
                },
            ]}
        />
    );
    const metrics = [
        { label: `Amount, ${currency}`, value: formatAmount(payment.amount) },
        { label: 'Received', value: formatDate(payment.date) },
        payment.reversalDate && { label: 'Reversed', value: formatDate(payment.reversalDate) },
    ];

    return (
        <RecordDetailLayout
            resourceName="payments"
            record={payment}
            loadState={loadState}
            title={`Payment for ${payment.invoiceNumber}`}
            subtitle={payment.method}
            status={PAYMENT_TYPE.getStatus(payment)}
            footer={footer}
        >
            <MetricPanel metrics={metrics.filter(Boolean)} />
            <SettlementLinksSection settlement={payment} />
        </RecordDetailLayout>
    );
};

export default PaymentDetailPane;
