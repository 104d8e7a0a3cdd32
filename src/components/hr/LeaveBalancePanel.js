// What is left of each leave type in `year`, or for a type without a cap, what has been taken.
import { calculateLeaveBalances } from '@firmstead/domain/hr/leaveBalances';
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import MetricPanel from '../ui/MetricPanel';
import { formatDayCount } from './hrFormat';

const buildMetric = ({ typeName, remainingDays, approvedDays, pendingDays }) => {
    const captions = [
        remainingDays === null
            ? `${formatDayCount(approvedDays)} taken`
            : `left of ${formatNumber(remainingDays + approvedDays)}`,
        pendingDays > 0 && `${pendingDays} requested`,
    ];
    return {
        label: typeName,
        value: remainingDays === null ? 'No limit' : formatDayCount(remainingDays),
        caption: joinDetails(captions),
        tone: remainingDays < 0 && 'danger',
    };
};

const LeaveBalancePanel = ({ year, leaveData }) => {
    const metrics = calculateLeaveBalances(year, leaveData).map(buildMetric);
    return metrics.length > 0 && <MetricPanel metrics={metrics} minColumnWidth={125} />;
};

export default LeaveBalancePanel;
