import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getAccountTitle } from '@firmstead/domain/accounting/accounts';
import DebitCreditRow, { DebitCreditHeader } from '../../components/accounting/DebitCreditRow';
import DateInput from '../../components/ui/DateInput';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ListPane from '../../components/ui/ListPane';
import LoadBoundary from '../../components/ui/LoadBoundary';
import RowSeparator from '../../components/ui/RowSeparator';
import ScreenLayout from '../../components/ui/ScreenLayout';
import VirtualList from '../../components/ui/VirtualList';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';

const renderRow = (row) => (
    <DebitCreditRow title={getAccountTitle(row)} debit={row.debit} credit={row.credit} />
);

const TrialBalanceTable = ({ report: { data, ...loadState } }) => (
    <>
        <DebitCreditHeader />
        <VirtualList
            rows={data.rows}
            renderRow={renderRow}
            keyExtractor={(row) => row.accountId}
            loadState={loadState}
            ListEmptyComponent={
                <EmptyListMessage message="Nothing has been posted by this date." />
            }
        />
        <RowSeparator />
        <DebitCreditRow title="Total" debit={data.totalDebit} credit={data.totalCredit} isTotal />
    </>
);

const TrialBalanceScreen = () => {
    const { today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const [to, setTo] = useState(today);
    const report = useComputedResponse('/reports/trial-balance', { to });

    return (
        <ScreenLayout title="Trial balance">
            <ListPane
                controls={
                    <DateInput label="As of" value={to} onChange={setTo} style={styles.date} />
                }
                isNarrow={isCompact}
            >
                <LoadBoundary loadState={report}>
                    <TrialBalanceTable report={report} />
                </LoadBoundary>
            </ListPane>
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    date: { minWidth: 220 },
});

export default TrialBalanceScreen;
