// One account of flattenTree, indented by its depth, with its own balance.
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatAmount } from '@firmstead/domain/money';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { spacing } from '../../../theme/tokens';
import SyncBadge from '../../sync/SyncBadge';
import AppText from '../../ui/AppText';
import ListRow from '../../ui/ListRow';

const AccountTreeRow = ({ account, isCompact }) => {
    const { getRecordLink } = useRecordNavigation();
    const isEmptyParent = account.hasChildren && account.balance === 0;
    const indent = account.depth * (isCompact ? spacing.sm : spacing.lg);

    return (
        <ListRow
            leading={
                <AppText
                    variant="secondary"
                    isNumeric
                    style={[styles.code, { marginLeft: indent }]}
                >
                    {account.code}
                </AppText>
            }
            title={account.name}
            value={isEmptyParent ? undefined : formatAmount(account.balance)}
            trailing={<SyncBadge record={account} />}
            onPress={getRecordLink('accounts', account.id)}
        />
    );
};

const styles = StyleSheet.create({
    // A long code wraps, so that the name stays visible.
    code: { maxWidth: '20%' },
});

// flattenTree copies every account on each search keystroke, so the props are compared by value.
export default memo(AccountTreeRow, isEqual);
