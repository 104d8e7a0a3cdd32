// Writes a draft invoice. A role that may post can also issue it.
import { getDefaultDueDate } from '@firmstead/domain/accounting/invoices';
import { useSystemAccountTitle } from '../../components/accounting/accounts/useSystemAccountTitle';
import InvoiceLinesEditor, {
    EMPTY_INVOICE_LINE,
} from '../../components/accounting/invoices/InvoiceLinesEditor';
import { buildIssueCommand } from '../../components/accounting/ledgerCommands';
import { useDraftFormScreen } from '../../components/accounting/useDraftFormScreen';
import RecordSelectField from '../../components/records/RecordSelectField';
import DateInputField from '../../components/ui/DateInputField';
import FieldRow from '../../components/ui/FieldRow';
import NumberInputField from '../../components/ui/NumberInputField';
import ScreenForm from '../../components/ui/ScreenForm';
import ScreenFormFooter from '../../components/ui/ScreenFormFooter';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import TextInputField from '../../components/ui/TextInputField';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSyncStatus';

const ACTIVE_CUSTOMERS = { archived: false };
const INCOME_ACCOUNTS = { type: ['income'], archived: false };

const InvoiceFormScreen = ({ route }) => {
    const { today } = useSession();
    const isOffline = useIsOffline();
    const canIssue = usePermission('invoices.post');
    const incomeAccountTitle = useSystemAccountTitle('income');
    const form = useDraftFormScreen({
        resourceName: 'invoices',
        emptyValues: {
            customerId: null,
            issueDate: null,
            dueDate: getDefaultDueDate(today),
            taxRate: 0,
            incomeAccountId: null,
            note: '',
            lines: [EMPTY_INVOICE_LINE],
        },
        buildCommand: buildIssueCommand,
    });
    const issueHint = isOffline
        ? 'Issuing needs a connection. You can save a draft.'
        : 'An issued invoice can be voided, but not edited.';

    return (
        <ScreenLayout title={route.params?.record ? 'Edit draft invoice' : 'New invoice'}>
            <ScrollContent>
                <ScreenForm form={form}>
                    <FieldRow minFieldWidth={280}>
                        <RecordSelectField
                            name="customerId"
                            label="Customer"
                            resourceName="customers"
                            query={ACTIVE_CUSTOMERS}
                            addLabel="Add customer"
                        />
                        <FieldRow>
                            <DateInputField
                                name="issueDate"
                                label="Issue date"
                                placeholder="When issued"
                                isClearable
                            />
                            <DateInputField name="dueDate" label="Due date" />
                        </FieldRow>
                    </FieldRow>
                    <FieldRow minFieldWidth={280}>
                        <TextInputField name="note" label="Note to the customer" />
                        <FieldRow>
                            <NumberInputField name="taxRate" label="Tax rate, %" />
                            {canIssue && (
                                <RecordSelectField
                                    name="incomeAccountId"
                                    label="Income account"
                                    placeholder={incomeAccountTitle}
                                    resourceName="accounts"
                                    query={INCOME_ACCOUNTS}
                                    isClearable
                                />
                            )}
                        </FieldRow>
                    </FieldRow>
                    <InvoiceLinesEditor />
                </ScreenForm>
            </ScrollContent>
            <ScreenFormFooter
                form={form}
                hint={canIssue ? issueHint : 'An accountant will find the draft and issue it.'}
                actions={[
                    canIssue
                        ? form.saveDraftAction
                        : { ...form.saveDraftAction, variant: 'primary' },
                    canIssue && { ...form.postAction, label: 'Issue', isDisabled: isOffline },
                ]}
            />
        </ScreenLayout>
    );
};

export default InvoiceFormScreen;
