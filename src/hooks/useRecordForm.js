import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import * as z from 'zod';

import { getChangedFields } from '@firmstead/domain/changes';
import { omitFields, omitUndefined, pickFields } from '@firmstead/domain/objects';
import { getResource } from '@firmstead/domain/resources';
import ConflictDialog from '../components/sync/ConflictDialog';
import { useOpenDialog } from '../context/DialogContext';
import { RequestError } from '../services/RequestError';
import { createRecord, discardWrite, updateRecord } from '../store/writes.thunks';
import { useValidatedForm } from './useValidatedForm';

const buildFormSchema = (shape, findViolation) =>
    z.object(shape).superRefine((values, context) => {
        const fieldErrors = findViolation?.(values)?.fieldErrors ?? {};
        for (const [name, message] of Object.entries(fieldErrors)) {
            context.addIssue({ code: 'custom', path: [name], message });
        }
    });

const buildFormDefinition = (options) => {
    const { resourceName, emptyValues, record, initialValues, failedWrite } = options;
    const { fields, updateOnlyFields } = getResource(resourceName);
    const fieldNames = Object.keys({ ...emptyValues, ...initialValues, ...failedWrite?.body });
    const shape = pickFields({ ...fields, ...updateOnlyFields }, fieldNames);
    const values = { ...emptyValues, ...record, ...initialValues, ...failedWrite?.body };
    return {
        schema: buildFormSchema(shape, options.findViolation),
        defaultValues: pickFields(values, Object.keys(shape)),
    };
};

/**
 * The record against which the form's next save is compared. A field that the user has not edited
 * keeps the form's value, so that saving again does not revert someone else's change to it.
 */
const buildNextBaseline = (baseline, values, savedRecord) => {
    if (!baseline) {
        return savedRecord;
    }
    const editedFields = Object.keys(getChangedFields(baseline, values));
    return { ...savedRecord, ...omitUndefined(omitFields(values, editedFields)) };
};

/**
 * A useValidatedForm that creates or edits one record through the write queue.
 *
 * @param options.emptyValues The form's fields, with their values in a new record.
 * @param options.record The record to edit.
 * @param options.initialValues Values to prefill, which need no visible field.
 * @param options.failedWrite A failed write to correct.
 * @param options.findViolation Returns the RuleViolationError of a rule across fields, or null.
 * @param options.onSaved Called with ({ record, isPending }, intent). It may throw a RequestError.
 */
export const useRecordForm = (options) => {
    const { resourceName, onSaved } = options;
    const dispatch = useDispatch();
    const openDialog = useOpenDialog();
    const [definition] = useState(() => buildFormDefinition(options));
    const savedRecordRef = useRef(options.record);
    const failedWriteRef = useRef(options.failedWrite);

    const saveValues = async (values, intent) => {
        const writeOptions = { replacedWrite: failedWriteRef.current };
        const result = await dispatch(
            savedRecordRef.current
                ? updateRecord(resourceName, savedRecordRef.current, values, writeOptions)
                : createRecord(resourceName, values, writeOptions),
        );
        const { failedWrite } = result;
        failedWriteRef.current = failedWrite;

        if (failedWrite?.error.currentRecord) {
            // The intent is dropped: the user has yet to see the merged record.
            openDialog(ConflictDialog, { write: failedWrite, onResolved: onSaved });
        } else if (failedWrite) {
            throw new RequestError(failedWrite.error);
        } else {
            savedRecordRef.current = buildNextBaseline(
                savedRecordRef.current,
                values,
                result.record,
            );
            await onSaved(result, intent);
        }
    };

    /** Call when the user abandons the form. A write that it was opened to correct stays flagged. */
    const discardRejectedWrite = () => {
        if (failedWriteRef.current && !options.failedWrite) {
            dispatch(discardWrite(failedWriteRef.current));
        }
    };

    return { ...useValidatedForm({ ...definition, onSubmit: saveValues }), discardRejectedWrite };
};
