// One account of flattenTree, indented by its depth, with its own balance.
import { formatAmount } from '@firmstead/domain/money';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { spacing } from '../../theme/tokens';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';

const AccountTreeRow = ({ account }) => {
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('accounts.update');
    const isEmptyParent = account.hasChildren && account.balance === 0;

    return (
        <ListRow
            leading={
                <AppText
                    variant="secondary"
                    isNumeric
                    style={{ marginLeft: account.depth * spacing.lg }}
                >
                    {account.code}
                </AppText>
            }
            title={account.name}
            value={isEmptyParent ? undefined : formatAmount(account.balance)}
            trailing={<SyncBadge record={account} />}
            onPress={canEdit && (() => openRecordForm('accounts', { record: account }))}
        />
    );
};

export default AccountTreeRow;
