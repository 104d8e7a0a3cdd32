import { formatAmount } from '@firmstead/domain/money';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatListDate } from '../../utils/dateDisplay';
import { PAYMENT_TYPE } from '../accounting/settlements/settlementTypes';
import ListRow from '../ui/ListRow';

const PaymentRow = ({ record: payment }) => {
    const { today } = useSession();
    const { getRecordLink } = useRecordNavigation();
    return (
        <ListRow
            icon={PAYMENT_TYPE.icon}
            title="Payment"
            subtitle={`${formatListDate(payment.date, today)}, for ${payment.invoiceNumber}`}
            value={formatAmount(payment.amount)}
            status={PAYMENT_TYPE.getStatus(payment)}
            onPress={getRecordLink('payments', payment.id)}
        />
    );
};

export default PaymentRow;
