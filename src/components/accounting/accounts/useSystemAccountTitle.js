import { getAccountTitle } from '@firmstead/domain/accounting/accounts';
import { useStoredRecords } from '../../../hooks/useRecordList';

/** The placeholder of an account field for which the server defaults to the `systemRole` account. */
export const useSystemAccountTitle = (systemRole) => {
    const account = useStoredRecords('accounts').find((record) => record.systemRole === systemRole);
    return account ? getAccountTitle(account) : 'Default account';
};
