import { StyleSheet, View } from 'react-native';

import { isDealOverdue } from '@firmstead/domain/crm/deals';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { formatShortAmount } from '../../utils/numberFormat';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import { describeDealDate } from './dealDisplay';
import MissingInvoiceLabel from './MissingInvoiceLabel';

const DealCardContent = ({ record: deal }) => {
    const session = useSession();
    return (
        <View style={styles.content}>
            <AppText variant="emphasis" numberOfLines={2}>
                {deal.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
                {deal.customerName}
            </AppText>
            <AppText variant="strong" isNumeric style={styles.value}>
                {formatShortAmount(deal.value)}
            </AppText>
            <AppText variant="caption" tone={isDealOverdue(deal, session.today) && 'danger'}>
                {describeDealDate(deal, session)}
            </AppText>
            {deal.stage === 'won' && !deal.hasInvoice && <MissingInvoiceLabel deal={deal} />}
            <SyncBadge record={deal} />
        </View>
    );
};

const styles = StyleSheet.create({
    content: { alignItems: 'flex-start' },
    value: { marginTop: spacing.sm },
});

export default DealCardContent;
