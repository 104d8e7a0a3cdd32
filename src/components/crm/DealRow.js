import { formatAmount } from '@firmstead/domain/money';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import { describeDealDate, getDealStatus } from './dealDisplay';

const DealRow = ({ record: deal }) => {
    const session = useSession();
    const { getRecordLink } = useRecordNavigation();
    return (
        <ListRow
            icon={deal.stage === 'won' ? 'trophy-outline' : 'handshake-outline'}
            title={deal.title}
            subtitle={describeDealDate(deal, session)}
            value={formatAmount(deal.value)}
            status={getDealStatus(deal)}
            trailing={<SyncBadge record={deal} />}
            onPress={getRecordLink('deals', deal.id)}
        />
    );
};

export default DealRow;
