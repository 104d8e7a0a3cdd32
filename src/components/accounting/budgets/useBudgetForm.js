// The budget form holds `amounts`: for each account id, 12 amounts in which a blank is null.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import * as z from 'zod';

import { isProfitAndLossAccount } from '@firmstead/domain/accounting/accounts';
import { EMPTY_MONTHLY_AMOUNTS } from '@firmstead/domain/accounting/budgets';
import { amountSchema } from '@firmstead/domain/fields';
import { indexByField } from '@firmstead/domain/objects';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useSyncActions } from '../../../hooks/useSyncStatus';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { showWriteConfirmation } from '../../../utils/confirmations';

const cellSchema = amountSchema.nullish().transform((amount) => amount ?? 0);
const FORM_SCHEMA = z.object({ amounts: z.record(z.string(), z.array(cellSchema)) });

export const getRowFieldName = (accountId) => `amounts.${accountId}`;

export const convertToFormAmounts = (monthly) => monthly.map((amount) => amount || null);

/** A blank or unreadable amount counts as 0. */
export const getEnteredAmounts = (formAmounts) => formAmounts.map((amount) => amount || 0);

const buildInitialState = ({ accounts, budgets }, initialBudget) => {
    const shownBudgets = indexByField([...budgets, initialBudget], 'accountId');
    const editableAccounts = accounts.filter(
        (account) =>
            shownBudgets.has(account.id) || (isProfitAndLossAccount(account) && !account.archived),
    );
    const amountEntries = editableAccounts.map(({ id }) => [
        id,
        convertToFormAmounts(shownBudgets.get(id)?.monthly ?? EMPTY_MONTHLY_AMOUNTS),
    ]);
    return {
        accounts: editableAccounts,
        defaultValues: { amounts: Object.fromEntries(amountEntries) },
        savedBudgets: indexByField(budgets, 'accountId'),
    };
};

/** Returns { form, accounts }. Saving queues one write for each account that has changed. */
export const useBudgetForm = ({ year, initialBudget, failedWrite }) => {
    const navigation = useNavigation();
    const { createRecord, updateRecord, deleteRecord } = useRecordWrites('budgets');
    const { discardWrite } = useSyncActions();
    const [{ accounts, defaultValues, savedBudgets }] = useState(() =>
        buildInitialState(year, initialBudget),
    );

    const writeBudget = (accountId, monthly) => {
        const budget = savedBudgets.get(accountId);
        if (!monthly.some(Boolean)) {
            return budget ? deleteRecord(budget) : {};
        }
        return budget
            ? updateRecord(budget, { monthly })
            : createRecord({ fiscalYear: year.fiscalYear, accountId, monthly });
    };

    // savedBudgets follows each result, so a retry after one rejection does not repeat the others.
    const saveBudget = async ([accountId, monthly]) => {
        const result = await writeBudget(accountId, monthly);
        savedBudgets.set(accountId, result.record);
        return result;
    };

    const saveBudgets = async ({ amounts }) => {
        const results = await Promise.all(Object.entries(amounts).map(saveBudget));
        if (failedWrite) {
            await discardWrite(failedWrite);
        }
        showWriteConfirmation('Budget saved', {
            isPending: results.some((result) => result.isPending),
            failedWrite: results.find((result) => result.failedWrite)?.failedWrite,
        });
        form.isSavedRef.current = true;
        // The user may have left during a slow save.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };

    const form = useValidatedForm({ schema: FORM_SCHEMA, defaultValues, onSubmit: saveBudgets });
    return { form, accounts };
};
