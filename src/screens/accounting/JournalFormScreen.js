// Writes a draft journal entry, and posts it once it balances.
import { calculateEntryTotals, findPostingError } from '@firmstead/domain/accounting/journal';
import { formatAmount } from '@firmstead/domain/money';
import JournalLinesEditor, {
    EMPTY_JOURNAL_LINE,
} from '../../components/accounting/journal/JournalLinesEditor';
import { useEnteredJournalLines } from '../../components/accounting/journal/useEnteredJournalLines';
import { buildPostCommand } from '../../components/accounting/ledgerCommands';
import { useDraftFormScreen } from '../../components/accounting/useDraftFormScreen';
import Banner from '../../components/ui/Banner';
import DateInputField from '../../components/ui/DateInputField';
import FieldRow from '../../components/ui/FieldRow';
import ScreenForm from '../../components/ui/ScreenForm';
import ScreenFormFooter from '../../components/ui/ScreenFormFooter';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import TextInputField from '../../components/ui/TextInputField';
import { useSession } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSyncStatus';

const ImbalanceBanner = () => {
    const lines = useEnteredJournalLines();
    const { totalDebit, totalCredit } = calculateEntryTotals(lines);
    const shortSide = totalDebit > totalCredit ? 'Credits' : 'Debits';
    const difference = Math.abs(totalDebit - totalCredit);
    return (
        difference > 0 && (
            <Banner
                isSpread
                title={findPostingError(lines)}
                message={`${shortSide} are short by ${formatAmount(difference)}`}
            />
        )
    );
};

const JournalFormFooter = ({ form }) => {
    const isOffline = useIsOffline();
    const postingError = findPostingError(useEnteredJournalLines());
    const onlineHint = postingError
        ? 'You can post once the entry balances.'
        : 'A posted entry can be reversed, but not edited.';
    return (
        <ScreenFormFooter
            form={form}
            hint={isOffline ? 'Posting needs a connection. You can save a draft.' : onlineHint}

            actions={[
                form.saveDraftAction,
                {
                    ...form.postAction,
                    label: 'Post',
                    isDisabled: isOffline || Boolean(postingError),
                },
            ]}
        />
    );
};

const JournalFormScreen = ({ route }) => {
    const { today } = useSession();
    const form = useDraftFormScreen({
        resourceName: 'journal',
        emptyValues: { date: today, memo: '', lines: [EMPTY_JOURNAL_LINE, EMPTY_JOURNAL_LINE] },
        buildCommand: buildPostCommand,
    });

    return (
        <ScreenLayout title={route.params?.record ? 'Edit draft entry' : 'New journal entry'}>
            <ScreenForm form={form}>
                <ScrollContent>
                    <FieldRow minFieldWidth={200} flexWeights={[1, 20]}>
                        <DateInputField name="date" label="Date" />
                        <TextInputField name="memo" label="Memo" />
                    </FieldRow>
                    <JournalLinesEditor />
                    <ImbalanceBanner />
                </ScrollContent>
                <JournalFormFooter form={form} />
            </ScreenForm>
        </ScreenLayout>
    );
};

export default JournalFormScreen;
