// The statement of the customer `customerId`. Optional params are `from` and `to`.
import RunningBalancePane from '../../components/accounting/reports/RunningBalancePane';
import { usePeriod } from '../../components/accounting/reports/usePeriod';
import { useSharePdfAction } from '../../components/files/useSharePdfAction';
import OverflowMenu from '../../components/ui/OverflowMenu';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ToolbarAction from '../../components/ui/ToolbarAction';
import {
    buildStatementTable,
    renderStatementDocument,
} from '../../documents/accounting/customerDocuments';
import {
    convertStatementRowToMovement,
    STATEMENT_SIDE_TITLES,
} from '../../documents/accounting/runningBalanceTable';
import { convertTableToCsvRows } from '../../documents/tableDocument';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { useFileExport } from '../../hooks/useFileExport';
import { useReferencedRecord } from '../../hooks/useRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';

const CustomerStatementScreen = ({ route }) => {
    const { customerId } = route.params;
    const { organization } = useSession();
    const { getRecordLink } = useRecordNavigation();
    const { shareCsv } = useFileExport();
    const customer = useReferencedRecord('customers', customerId);
    const [period, setPeriod] = usePeriod();
    const report = useComputedResponse('/reports/customer-statement', {
        customerId,
        from: period.from,
        to: period.to,
    });
    const { data: statement } = report;
    const title = customer ? `Statement for ${customer.name}` : 'Statement';
    const shareAction = useSharePdfAction(title, () =>
        renderStatementDocument(statement, organization),
    );

    const menuItems = [
        {
            label: 'Share as CSV',
            icon: 'file-delimited-outline',
            onPress: () =>
                shareCsv({ title, rows: convertTableToCsvRows(buildStatementTable(statement)) }),
        },
        { label: 'Open customer', icon: 'domain', onPress: getRecordLink('customers', customerId) },
    ];
    const actions = statement && (
        <>
            <OverflowMenu items={menuItems} />
            <ToolbarAction {...shareAction} />
        </>
    );

    return (
        <ScreenLayout title={title} actions={actions}>
            <RunningBalancePane
                report={report}
                movements={statement?.rows.map(convertStatementRowToMovement).reverse() ?? []}
                sideTitles={STATEMENT_SIDE_TITLES}
                period={period}
                onPeriodChange={setPeriod}
            />
        </ScreenLayout>
    );
};

export default CustomerStatementScreen;
