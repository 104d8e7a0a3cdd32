// The state of one import. The server keeps no draft, so each step sends the file again.
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@firmstead/domain/imports/importOptions';
import { useDevice } from '../context/DeviceContext';
import { RequestError } from '../services/RequestError';
import { sendRequest } from '../store/requests.thunks';
import { useAction } from './useAction';
import { useCommand } from './useCommand';

const createFileError = (message) => new RequestError({ fieldErrors: { file: message } });

const listColumnTitles = (analysis) => analysis?.columns.map(({ title }) => title);

/**
 * `step` is 'file', 'repeat', 'columns', 'preview' or 'done'. `analysis` is the server's last
 * response, `answers` are the request's options, and `mapping` is the column of each field.
 */
export const useImportFlow = (resourceName) => {
    const { documentPicker } = useDevice();
    const dispatch = useDispatch();
    const sendCommand = useCommand();
    const { runAction, isRunning, errorMessage } = useAction();
    const [state, setState] = useState({ step: 'file', answers: {}, chosenColumns: {} });
    const [upload, setUpload] = useState(null);

    const sendFile = async ({ file, answers, chosenColumns }, { dryRun }) => {
        const request = {
            method: 'POST',
            url: `/imports/${resourceName}`,
            file,
            body: { ...answers, mapping: JSON.stringify(chosenColumns), dryRun },
            onUploadProgress: ({ progress = 0 }) =>
                setUpload((current) => current && { ...current, progress }),
        };
        setUpload({ dryRun, fileName: file.name, progress: 0 });
        try {
            return dryRun
                ? (await dispatch(sendRequest(request))).data
                : await sendCommand({ ...request, targetId: `${file.name} ${file.size}` });
        } finally {
            setUpload(null);
        }
    };

    const analyzeFile = async (changes) => {
        const nextState = { ...state, ...changes };
        setState({ ...nextState, analysis: await sendFile(nextState, { dryRun: true }) });
    };

    const pickFile = async () => {
        const { status, file } = await documentPicker.pickDocument('spreadsheet');
        if (status === 'cancelled') {
            return;
        }
        if (status !== 'picked') {
            throw createFileError('That file couldn’t be opened. Try again, or choose another.');
        }
        if (file.size > MAX_IMPORT_BYTES) {
            throw createFileError(`Choose a file of at most ${MAX_IMPORT_MEGABYTES} MB.`);
        }
        const nextState = { step: 'columns', file, answers: {}, chosenColumns: {} };
        const analysis = await sendFile(nextState, { dryRun: true });
        // A corrected copy of the previous file keeps the columns that the user chose.
        const hasSameColumns = isEqual(
            listColumnTitles(analysis),
            listColumnTitles(state.analysis),
        );
        setState({
            ...nextState,
            analysis,
            chosenColumns: hasSameColumns ? state.chosenColumns : {},
        });
    };

    const importFile = async () => {
        try {
            setState({
                ...state,
                step: 'done',
                analysis: await sendFile(state, { dryRun: false }),
            });
        } catch (error) {
            // The organization's data has changed since the preview, so a new one lists the errors.
            if (error.status === 422) {
                await analyzeFile();
            }
            throw error;
        }
    };

    const answerQuestion = (option, value) =>
        analyzeFile({
            answers: { ...state.answers, [option]: value },
            chosenColumns: option === 'sheet' ? {} : state.chosenColumns,
        });

    const mapping = { ...state.analysis?.mapping, ...state.chosenColumns };
    const isRepeat = state.analysis?.previousImport && !state.answers.repeatedFile;
    return {
        ...state,
        step: isRepeat ? 'repeat' : state.step,
        mapping,
        upload,
        isRunning,
        errorMessage,
        pickFile: () => runAction(pickFile),
        confirmRepeat: () =>
            setState({ ...state, answers: { ...state.answers, repeatedFile: 'import' } }),
        chooseColumn: (fieldName, columnIndex) =>
            setState({ ...state, chosenColumns: { ...mapping, [fieldName]: columnIndex } }),
        answerQuestion: (option, value) => runAction(() => answerQuestion(option, value)),
        showColumns: () => setState({ ...state, step: 'columns' }),
        showPreview: () => runAction(() => analyzeFile({ step: 'preview' })),
        importFile: () => runAction(importFile),
    };
};
