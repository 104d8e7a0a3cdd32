import { findPostingError } from '@firmstead/domain/accounting/journal';
import { useOpenDialog } from '../../../context/DialogContext';
import { useAction } from '../../../hooks/useAction';
import { useCommand } from '../../../hooks/useCommand';
import { useDeleteMenuItem } from '../../../hooks/useDeleteMenuItem';
import { usePermission } from '../../../hooks/usePermission';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { formatDate } from '../../../utils/dateDisplay';
import { joinDetails } from '../../../utils/textFormat';
import RecordDetailLayout from '../../records/RecordDetailLayout';
import FooterBar from '../../ui/FooterBar';
import { buildPostCommand } from '../ledgerCommands';
import ReversalDialog from '../ReversalDialog';
import { getEntryStatus } from '../statuses';
import JournalLinesSection from './JournalLinesSection';
import JournalLinksSection from './JournalLinksSection';

const JournalDetailPane = ({ record: entry, loadState, onClose }) => {
    const { openRecordForm } = useRecordNavigation();
    const { runAction, isRunning, errorMessage } = useAction();
    const runCommand = useCommand();
    const openDialog = useOpenDialog();
    const isOffline = useIsOffline();
    const canPost = usePermission('journal.post');
    const deleteItem = useDeleteMenuItem('journal', entry, onClose);

    const isEditable = canPost && entry.status === 'draft';
    const isReversible = canPost && entry.status === 'posted' && !entry.invoiceId;
    const disabledReason = isOffline
        ? `${isReversible ? 'Reversing' : 'Posting'} needs a connection.`
        : findPostingError(entry.lines);

    const openReversal = () =>
        openDialog(ReversalDialog, {
            title: `Reverse ${entry.number}?`,
            message: 'An opposite entry is posted. Both stay in the journal.',
            submitLabel: 'Reverse entry',
            originalDate: entry.date,
            command: {
                url: `/journal/${entry.id}/reverse`,
                resourceName: 'journal',
                confirmation: 'Entry reversed',
            },
        });

    const footer = (isEditable || isReversible) && (
        <FooterBar
            hint={disabledReason}
            errorMessage={errorMessage}
            actions={[
                isReversible && {
                    label: 'Reverse',
                    variant: 'secondary',
                    isDisabled: isOffline,
                    onPress: openReversal,
                },
                isEditable && {
                    label: 'Post',
                    isDisabled: Boolean(disabledReason),
                    isBusy: isRunning,
                    onPress: () => runAction(() => runCommand(buildPostCommand(entry))),
                },
            ]}
        />
    );

    return (
        <RecordDetailLayout
            resourceName="journal"
            record={entry}
            loadState={loadState}
            title={entry.number ?? 'Draft entry'}
            subtitle={joinDetails([formatDate(entry.date), entry.memo])}
            status={getEntryStatus(entry)}
            onEdit={isEditable && (() => openRecordForm('journal', { record: entry }))}
            menuItems={[isEditable && deleteItem]}
            footer={footer}
        >
            <JournalLinesSection lines={entry.lines} />
            <JournalLinksSection entry={entry} />
        </RecordDetailLayout>
    );
};

export default JournalDetailPane;
