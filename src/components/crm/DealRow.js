import { isDealOpen } from '@firmstead/domain/crm/deals';
import { formatAmount } from '@firmstead/domain/money';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatListDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import { describeDealDate, getDealStatus } from './dealDisplay';

const DealRow = ({ record: deal }) => {
    const session = useSession();
    const { getRecordLink } = useRecordNavigation();
    const stageDate = getLocalDate(deal.stageChangedAt, session.timeZone);
    const dateTexts = [
        isDealOpen(deal) && `Since ${formatListDate(stageDate, session.today)}`,
        describeDealDate(deal, session),
    ];
    return (
        <ListRow
            icon={deal.stage === 'won' ? 'trophy-outline' : 'handshake-outline'}
            title={deal.title}
            subtitle={joinDetails(dateTexts)}
            value={formatAmount(deal.value)}
            status={getDealStatus(deal)}
            badge={<SyncBadge record={deal} />}
            onPress={getRecordLink('deals', deal.id)}
        />
    );
};

export default DealRow;
