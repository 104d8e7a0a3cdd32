// An invoice's next step. "Record payment" stays on a paid invoice, whose form then says why not.
import { invoiceResource } from '@firmstead/domain/accounting/invoices';
import { useOpenDialog } from '../../../context/DialogContext';
import { renderInvoiceDocument } from '../../../documents/accounting/customerDocuments';
import { useAction } from '../../../hooks/useAction';
import { useCommand } from '../../../hooks/useCommand';
import { usePermission } from '../../../hooks/usePermission';
import { useSession } from '../../../hooks/useSession';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { useSharePdfAction } from '../../files/useSharePdfAction';
import FooterBar from '../../ui/FooterBar';
import { buildIssueCommand } from '../ledgerCommands';
import PaymentFormDialog from '../settlements/PaymentFormDialog';
import { useInvoiceParties } from './useInvoiceParties';

const InvoiceFooter = ({ invoice }) => {
    const { currency } = useSession().organization;
    const { runAction, isRunning, errorMessage } = useAction();
    const invoiceWithParties = useInvoiceParties(invoice);
    const runCommand = useCommand();
    const openDialog = useOpenDialog();
    const isOffline = useIsOffline();
    const canPost = usePermission('invoices.post');
    const shareAction = useSharePdfAction(invoiceResource.getTitle(invoice), () =>
        renderInvoiceDocument(invoiceWithParties, currency),
    );

    const isDraft = invoice.status === 'draft';
    if (!canPost || invoice.status === 'void') {
        return (
            <FooterBar
                hint={isDraft && 'Waiting for an accountant to issue it.'}
                actions={[shareAction]}
            />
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
                shareAction,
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
