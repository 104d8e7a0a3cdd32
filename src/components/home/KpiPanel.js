// The KPI tiles. The server sends only the figures that the member's role may see.
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@firmstead/domain/text';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatNumber, formatShortAmount } from '../../utils/numberFormat';
import MetricPanel from '../ui/MetricPanel';

const TILES = [
    {
        field: 'cashBalance',
        label: 'Cash balance',
        isAmount: true,
        routeName: 'Accounts',
        getCaption: ({ cashAccountCount }) => `Across ${formatCount(cashAccountCount, 'account')}`,
    },
    {
        field: 'openDealsValue',
        label: 'Open deals',
        isAmount: true,
        routeName: 'Deals',
        getCaption: ({ openDealCount }) => formatCount(openDealCount, 'deal'),
    },
    {
        field: 'headcount',
        label: 'Headcount',
        routeName: 'Employees',
        getCaption: ({ clockedInCount }) => `${clockedInCount} clocked in today`,
    },
    {
        field: 'goalsOnTrack',
        label: 'Goals on track',
        routeName: 'Goals',
        getCaption: ({ goalCount }) => `of ${formatCount(goalCount, 'goal')}`,
    },
];

const KpiPanel = ({ dashboard }) => {
    const navigation = useNavigation();
    const { currency } = useSession().organization;
    const { isMedium } = useWindowSizeClass();
    const { canOpenRoute } = useRecordNavigation();

    const metrics = TILES.filter(({ field }) => field in dashboard).map(
        ({ field, label, isAmount, routeName, getCaption }) => ({
            label,
            value: isAmount
                ? `${currency} ${formatShortAmount(dashboard[field])}`
                : formatNumber(dashboard[field]),
            caption: getCaption(dashboard),
            onPress: canOpenRoute(routeName) ? () => navigation.navigate(routeName) : undefined,
        }),
    );
    return (
        metrics.length > 0 && (
            <MetricPanel metrics={metrics} minColumnWidth={isMedium ? 260 : 150} />
        )
    );
};

export default KpiPanel;
