// An invoice's next step. "Record payment" stays on a paid invoice, whose form then says why not.
import { useOpenDialog } from '../../context/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { usePermission } from '../../hooks/usePermission';
import { useIsOffline } from '../../hooks/useSyncStatus';
import FooterBar from '../ui/FooterBar';
import { buildIssueCommand } from './ledgerCommands';
import PaymentFormDialog from './PaymentFormDialog';

const InvoiceFooter = ({ invoice }) => {
    const { runAction, isRunning, errorMessage } = useAction();
    const runCommand = useCommand();
    const openDialog = useOpenDialog();
    const isOffline = useIsOffline();
    const canPost = usePermission('invoices.post');

    const isDraft = invoice.status === 'draft';
    if (!canPost || invoice.status === 'void') {
        return (
            <FooterBar hint={isDraft && 'Waiting for an accountant to issue it.'} actions={[]} />
        );
    }
    const action = isDraft
        ? {
              label: 'Issue',
              isBusy: isRunning,
              onPress: () => runAction(() => runCommand(buildIssueCommand(invoice))),
          }
        : { label: 'Record payment', onPress: () => openDialog(PaymentFormDialog, { invoice }) };

    return (
        <FooterBar
            hint={isOffline && `${isDraft ? 'Issuing' : 'Recording a payment'} needs a connection.`}
            errorMessage={errorMessage}
            actions={[
                {
                    ...action,
                    variant: invoice.status === 'paid' ? 'secondary' : 'primary',
                    isDisabled: isOffline,
                },
            ]}
        />
    );
};

export default InvoiceFooter;
