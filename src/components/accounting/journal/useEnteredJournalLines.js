import { useWatch } from 'react-hook-form';

/** The form's journal lines, with each blank or unreadable amount as 0. */
export const useEnteredJournalLines = () =>
    useWatch({ name: 'lines' }).map(({ debit, credit }) => ({
        debit: debit || 0,
        credit: credit || 0,
    }));
