// Every report for a chosen period. The route's optional params are `report`, `from` and `to`.
import { useMemo, useState } from 'react';

import LockDateDialog from '../../components/accounting/reports/LockDateDialog';
import { buildReportTable, REPORTS } from '../../components/accounting/reports/reportCatalog';
import ReportControls from '../../components/accounting/reports/ReportControls';
import ReportLayout from '../../components/accounting/reports/ReportLayout';
import { usePeriod } from '../../components/accounting/reports/usePeriod';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { useOpenDialog } from '../../context/DialogContext';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';

const ReportScreen = ({ navigation, route }) => {
    const { organization } = useSession();
    const openDialog = useOpenDialog();
    const canLock = usePermission('organizations.updateLockDate');
    const [period, setPeriod] = usePeriod();
    const [comparison, setComparison] = useState('');
    const { currency, lockDate } = organization;

    const report = REPORTS.find(({ value }) => value === route.params?.report) ?? REPORTS[0];
    const { data, ...loadState } = useComputedResponse(`/reports/${report.value}`, {
        from: report.isEndDateOnly ? undefined : period.from,
        to: period.to,
        comparison: report.hasComparison ? comparison : undefined,
    });
    const table = useMemo(
        () => data && buildReportTable(report, data, currency),
        [report, data, currency],
    );

    const lockAction = canLock && (
        <ToolbarAction
            icon={lockDate ? 'lock-outline' : 'lock-open-variant-outline'}
            label={lockDate ? `Locked to ${formatDate(lockDate)}` : 'Lock periods'}
            onPress={() => openDialog(LockDateDialog, { record: organization })}
        />
    );
    return (
        <ReportLayout
            title="Reports"
            actions={lockAction}
            controls={
                <ReportControls
                    report={report}
                    period={period}
                    comparison={comparison}
                    onReportChange={(value) => navigation.setParams({ report: value })}
                    onPeriodChange={setPeriod}
                    onComparisonChange={setComparison}
                />
            }
            table={table}
            loadState={loadState}
            emptyMessage={
                <EmptyListMessage message="Nothing to report for these dates. Try another period." />
            }
        />
    );
};

export default ReportScreen;
