// A tile for each of `figures` that the member's role may see. It opens the list that it totals.
import { formatCount } from '@firmstead/domain/text';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatNumber, formatShortAmount } from '../../utils/numberFormat';
import MetricPanel from '../ui/MetricPanel';

// Four tiles with a longer value do not fit on one line, and would wrap as three and one.
const MAX_SINGLE_LINE_VALUE_LENGTH = 17;

const TILES = [
    {
        field: 'cashBalance',
        label: 'Cash balance',
        isAmount: true,
        routeName: 'Accounts',
        view: 'cash',
        getCaption: ({ cashAccountCount }) => `Across ${formatCount(cashAccountCount, 'account')}`,
    },
    {
        field: 'openDealsValue',
        label: 'Open deals',
        isAmount: true,
        routeName: 'DealList',
        view: 'open',
        getCaption: ({ openDealCount }) => formatCount(openDealCount, 'deal'),
    },
    {
        field: 'headcount',
        label: 'Headcount',
        routeName: 'Employees',
        view: 'active',
        getCaption: ({ clockedInCount }) => `${clockedInCount} clocked in today`,
    },
    {
        field: 'goalsOnTrack',
        label: 'Goals on track',
        routeName: 'Goals',
        view: 'on_track',
        getCaption: ({ goalCount }) => `of ${formatCount(goalCount, 'goal')}`,
    },
];

const getMinTileWidth = (metrics, { isMedium, isExpanded }) => {
    if (isExpanded && metrics.some(({ value }) => value.length > MAX_SINGLE_LINE_VALUE_LENGTH)) {
        return 320;
    }
    return isMedium ? 260 : 150;
};

const KpiPanel = ({ figures }) => {
    const { currency } = useSession().organization;
    const windowSize = useWindowSizeClass();
    const { openRoute } = useRecordNavigation();

    const metrics = TILES.filter(({ field }) => field in figures).map(
        ({ field, label, isAmount, routeName, view, getCaption }) => ({
            label,
            value: isAmount
                ? `${currency} ${formatShortAmount(figures[field])}`
                : formatNumber(figures[field]),
            caption: getCaption(figures),
            onPress: () => openRoute(routeName, { view }),
        }),
    );
    return (
        metrics.length > 0 && (
            <MetricPanel metrics={metrics} minColumnWidth={getMinTileWidth(metrics, windowSize)} />
        )
    );
};

export default KpiPanel;
