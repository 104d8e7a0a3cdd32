// The postings of the account `selectedId`. Optional params are `from`, `to` and `includeSubaccounts`.
import { getAccountTitle } from '@firmstead/domain/accounting/accounts';
import { MAX_PAGE_SIZE } from '@firmstead/domain/limits';
import RunningBalancePane from '../../components/accounting/reports/RunningBalancePane';
import { usePeriod } from '../../components/accounting/reports/usePeriod';
import ExportMenu from '../../components/files/ExportMenu';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ToolbarAction from '../../components/ui/ToolbarAction';
import ToolbarButton from '../../components/ui/ToolbarButton';
import { formatReportSubtitle } from '../../documents/accounting/periodFormat';
import {
    buildRunningBalanceTable,
    convertLedgerRowToMovement,
    LEDGER_SIDE_TITLES,
} from '../../documents/accounting/runningBalanceTable';
import { useComputedPages } from '../../hooks/useComputedPages';
import { usePermission } from '../../hooks/usePermission';
import { useReferencedRecord } from '../../hooks/useRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useHistoryMenuItem } from '../../hooks/useTransferMenuItems';

const AccountLedgerScreen = ({ route }) => {
    const { selectedId: accountId, includeSubaccounts = false } = route.params;
    const { organization } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('accounts.update');
    const account = useReferencedRecord('accounts', accountId);
    const historyItem = useHistoryMenuItem('accounts', { id: accountId });
    const [period, setPeriod] = usePeriod();
    const ledger = useComputedPages('/reports/account-ledger', {
        accountId,
        includeSubaccounts,
        from: period.from,
        to: period.to,
        limit: MAX_PAGE_SIZE,
    });

    const accountTitle = account ? getAccountTitle(account) : 'Account';
    const title = includeSubaccounts ? `${accountTitle} and sub-accounts` : accountTitle;

    const buildTable = async () => {
        const movements = (await ledger.fetchAllRows()).map(convertLedgerRowToMovement).reverse();
        return {
            title,
            subtitle: formatReportSubtitle(period, organization.currency),
            ...buildRunningBalanceTable(ledger.data, movements, LEDGER_SIDE_TITLES),
        };
    };
    const actions = (
        <>
            <ToolbarButton {...historyItem} />
            <ExportMenu
                buildTable={buildTable}
                disabledReason={!ledger.data && 'Nothing to share yet'}
            />
            {canEdit && account && (
                <ToolbarAction
                    icon="pencil-outline"
                    label="Edit account"
                    onPress={() => openRecordForm('accounts', { record: account })}
                />
            )}
        </>
    );

    return (
        <ScreenLayout title={title} actions={actions}>
            <RunningBalancePane
                report={ledger}
                movements={ledger.rows.map(convertLedgerRowToMovement)}
                sideTitles={LEDGER_SIDE_TITLES}
                period={period}
                onPeriodChange={setPeriod}
            />
        </ScreenLayout>
    );
};

export default AccountLedgerScreen;
