import { useWatch } from 'react-hook-form';

import {
    ACCOUNT_TYPE_LABELS,
    CASH_FLOW_CATEGORY_LABELS,
} from '@firmstead/domain/accounting/accounts';
import { convertLabelsToOptions } from '../../../utils/options';
import RecordFormDialog from '../../records/RecordFormDialog';
import RecordSelectField from '../../records/RecordSelectField';
import FieldRow from '../../ui/FieldRow';
import SelectInputField from '../../ui/SelectInputField';
import SwitchField from '../../ui/SwitchField';
import TextInputField from '../../ui/TextInputField';

const TYPE_OPTIONS = convertLabelsToOptions(ACCOUNT_TYPE_LABELS);
const CATEGORY_OPTIONS = convertLabelsToOptions(CASH_FLOW_CATEGORY_LABELS);

const EMPTY_VALUES = {
    code: '',
    name: '',
    type: 'expense',
    parentId: null,
    cashFlowCategory: undefined,
    isCash: false,
    archived: false,
};

const AccountFields = ({ account }) => {
    const [type, isCash] = useWatch({ name: ['type', 'isCash'] });
    return (
        <>
            <FieldRow>
                <TextInputField name="code" label="Code" autoCapitalize="characters" />
                <SelectInputField name="type" label="Type" options={TYPE_OPTIONS} />
            </FieldRow>
            <TextInputField name="name" label="Name" />
            <RecordSelectField
                name="parentId"
                label="Parent account"
                placeholder="None"
                resourceName="accounts"
                query={{ type, archived: false }}
                excludedIds={[account?.id]}
                isClearable
            />
            {(type === 'asset' || isCash) && (
                <SwitchField name="isCash" label="Cash or bank account" />
            )}
            {!isCash && (
                <SelectInputField
                    name="cashFlowCategory"
                    label="Cash flow category"
                    placeholder="By type"
                    hint="Investing for fixed assets; financing for loans and equity."
                    options={CATEGORY_OPTIONS}
                />
            )}
            {account && !account.systemRole && (
                <SwitchField
                    name="archived"
                    label="Archived"
                    hint="Stays in reports, but takes no new entries."
                />
            )}
        </>
    );
};

const AccountFormDialog = (props) => (
    <RecordFormDialog resourceName="accounts" emptyValues={EMPTY_VALUES} {...props}>
        <AccountFields account={props.record} />
    </RecordFormDialog>
);

export default AccountFormDialog;
