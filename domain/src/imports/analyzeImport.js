// Works out what importing a file would do, without I/O.
import { selectDataRows } from './dataRows.js';
import { getImportDefinition } from './importDefinitions.js';
import { createImportReport } from './importReport.js';
import { planAccounts } from './planAccounts.js';
import { planCustomers } from './planCustomers.js';
import { planEmployees } from './planEmployees.js';
import { planInvoices } from './planInvoices.js';
import { planJournal } from './planJournal.js';
import { parseRows } from './rowParsing.js';
import { findTableLayout } from './tableLayout.js';

const PREVIEW_ROW_COUNT = 10;

// A planner takes { rows, options, state, report, createId }, and returns
// { recordCount, totalAmount?, previewRows, changes, lookupKeys? }.
const PLANNERS = {
    customers: planCustomers,
    employees: planEmployees,
    accounts: planAccounts,
    journal: planJournal,
    invoices: planInvoices,
};

/** Each stage needs a complete result from the one before, or its errors would be spurious. */
const planRecords = ({
    resourceName,
    dataRows,
    mapping,
    definition,
    options,
    state,
    report,
    createId,
}) => {
    if (report.isBlocked()) {
        return {};
    }
    if (dataRows.length === 0) {
        report.addError(null, null, 'This file has headings, but no rows to import.');
    }
    const rows = parseRows({ rows: dataRows, mapping, definition, state, report });
    return report.isBlocked()
        ? {}
        : PLANNERS[resourceName]({ rows, options, state, report, createId });
};

/**
 * Returns the `summary` for the user, and the `changes` to store, which are null for a dry run, an
 * error or an unanswered question. `state` is what the organization holds now. It must include any stored
 * record that has one of the returned `lookupKeys`, which are an invoice file's numbers.
 */
export const analyzeImport = ({ resourceName, sheets, options, state, createId }) => {
    const definition = getImportDefinition(resourceName, state.membership);
    const report = createImportReport(options);
    const layout = findTableLayout({
        sheets,
        definition,
        requestedMapping: options.mapping,
        report,
    });
    const { columns, mapping } = layout;
    const dataRows = selectDataRows(layout, definition.fields, report);
    const plan = planRecords({
        resourceName,
        dataRows,
        mapping,
        definition,
        options,
        state,
        report,
        createId,
    });

    return {
        summary: {
            mapping,
            columns,
            rowCount: dataRows.length,
            recordCount: plan.recordCount ?? 0,
            totalAmount: plan.totalAmount ?? null,
            previewRows: plan.previewRows?.slice(0, PREVIEW_ROW_COUNT) ?? [],
            ...report.buildSummary((fieldName) => columns[mapping[fieldName]]?.title ?? null),
        },
        changes: options.dryRun || report.isBlocked() ? null : plan.changes,
        lookupKeys: plan.lookupKeys ?? [],
    };
};
