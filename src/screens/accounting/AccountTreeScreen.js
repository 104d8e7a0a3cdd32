// The chart of accounts as a tree under each account type.
import { useState } from 'react';

import AccountTreeRow from '../../components/accounting/accounts/AccountTreeRow';
import { buildAccountTreeRows } from '../../components/accounting/accounts/accountTreeRows';
import ListControls from '../../components/records/ListControls';
import TransferMenu from '../../components/records/TransferMenu';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ListPane from '../../components/ui/ListPane';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenLayout from '../../components/ui/ScreenLayout';
import TableHeader from '../../components/ui/TableHeader';
import ToolbarAction from '../../components/ui/ToolbarAction';
import VirtualList from '../../components/ui/VirtualList';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';

const VIEWS = [
    { value: 'active', label: 'Active', query: { archived: false } },
    { value: 'cash', label: 'Cash', query: { isCash: true } },
    {
        value: 'archived',
        label: 'Archived',
        query: { archived: true },
        emptyHint: 'To archive an account that you no longer use, open it and choose Edit account.',
    },
];

const renderTreeRow = (row, isCompact) =>
    row.heading ? (
        <TableHeader columns={[{ title: row.heading }]} />
    ) : (
        <AccountTreeRow account={row} isCompact={isCompact} />
    );

const AccountTreeScreen = ({ navigation, route }) => {
    const { isCompact } = useWindowSizeClass();
    const { openRecordForm } = useRecordNavigation();
    const canCreate = usePermission('accounts.create');
    const [search, setSearch] = useState('');
    const view = VIEWS.find(({ value }) => value === route.params?.view) ?? VIEWS[0];
    const list = useCompleteRecordList('accounts', { ...view.query, search });

    const emptyMessage =
        view.emptyHint && search === '' ? (
            <EmptyListMessage message={view.emptyHint} />
        ) : (
            <EmptyListMessage icon="magnify" message="No accounts match." />
        );
    const controls = (
        <ListControls
            searchPlaceholder="Search accounts"
            search={search}
            onSearchChange={setSearch}
            views={VIEWS}
            view={view.value}
            onViewChange={(value) => navigation.setParams({ view: value })}
            isNarrow={isCompact}
        />
    );
    return (
        <ScreenLayout
            title="Accounts"
            actions={
                <>
                    <TransferMenu resourceName="accounts" />
                    {canCreate && (
                        <ToolbarAction
                            icon="plus"
                            label="Add account"
                            variant="primary"
                            onPress={() => openRecordForm('accounts')}
                        />
                    )}
                </>
            }
        >
            <ListPane controls={controls} isNarrow={isCompact}>
                <LoadBoundary loadState={list}>
                    <VirtualList
                        rows={buildAccountTreeRows(list.records)}
                        renderRow={(row) => renderTreeRow(row, isCompact)}
                        loadState={list}
                        getItemType={(row) => (row.heading ? 'heading' : 'account')}
                        ListEmptyComponent={emptyMessage}
                    />
                </LoadBoundary>
            </ListPane>
        </ScreenLayout>
    );
};

export default AccountTreeScreen;
