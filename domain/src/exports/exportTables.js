// Every table that exports to CSV: { name, resourceName, title, columns }.
// The headings of an importable resource are ones that its import recognizes.
import { ACCOUNTING_TABLES } from './accountingTables.js';
import { CRM_TABLES } from './crmTables.js';
import { EPM_TABLES } from './epmTables.js';
import { HR_TABLES } from './hrTables.js';
import { ORGANIZATION_TABLES } from './organizationTables.js';
import { TALENT_TABLES } from './talentTables.js';

export const EXPORT_TABLES = [
    ...ORGANIZATION_TABLES,
    ...ACCOUNTING_TABLES,
    ...HR_TABLES,
    ...CRM_TABLES,
    ...TALENT_TABLES,
    ...EPM_TABLES,
].map((table) => ({ resourceName: table.name, ...table }));

export const getExportTable = (name) => EXPORT_TABLES.find((table) => table.name === name);

export const buildExportCells = (columns, row, organization) =>
    columns.map(({ field, formatValue }) => {
        const value = row[field] ?? null;
        return value === null ? null : formatValue(value, organization);
    });

/** An attachment's path in the archive. */
export const getAttachmentPath = ({ id, name }) => `attachments/${id}/${name}`;
