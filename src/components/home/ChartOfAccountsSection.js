// Home's excerpt of the chart: cash accounts and those with the largest balances, in code order.
import { useNavigation } from '@react-navigation/native';

import { formatAmount } from '@firmstead/domain/money';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import LoadingIndicator from '../ui/LoadingIndicator';

const TITLE = 'Chart of accounts';
const ACCOUNT_COUNT = 10;

const ChartOfAccountsSection = () => {
    const navigation = useNavigation();
    const { getRecordLink } = useRecordNavigation();
    const { records: accounts, ...loadState } = useCompleteRecordList('accounts', {
        archived: false,
    });
    const mainAccounts = [...accounts]
        .sort(
            (first, second) =>
                Number(second.isCash) - Number(first.isCash) ||
                Math.abs(second.balance) - Math.abs(first.balance),
        )
        .slice(0, ACCOUNT_COUNT);

    if (loadState.isLoading) {
        return (
            <ListSection title={TITLE}>
                <LoadingIndicator />
            </ListSection>
        );
    }
    return (
        <LoadBoundary loadState={loadState}>
            <ListSection
                title={TITLE}
                actionLabel={`All ${accounts.length} accounts`}
                onAction={() => navigation.navigate('Accounts')}
            >
                {accounts
                    .filter((account) => mainAccounts.includes(account))
                    .map(({ id, code, name, balance }) => (
                        <ListRow
                            key={id}
                            leading={
                                <AppText variant="secondary" isNumeric>
                                    {code}
                                </AppText>
                            }
                            title={name}
                            value={formatAmount(balance)}
                            hasChevron={false}
                            onPress={getRecordLink('accounts', id)}
                        />
                    ))}
            </ListSection>
        </LoadBoundary>
    );
};

export default ChartOfAccountsSection;
