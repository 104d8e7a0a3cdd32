import PaymentDetailPane from '../../components/accounting/settlements/PaymentDetailPane';
import SettlementBrowser from '../../components/accounting/settlements/SettlementBrowser';
import { PAYMENT_TYPE } from '../../components/accounting/settlements/settlementTypes';

const PaymentListScreen = () => (
    <SettlementBrowser settlementType={PAYMENT_TYPE} DetailPane={PaymentDetailPane} />
);

export default PaymentListScreen;
