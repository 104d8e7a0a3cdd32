// Any field's name and value in the user's words, for views that span resources.
import { RECURRENCE_LABELS } from '@firmstead/domain/accounting/obligations';
import { formatAmount } from '@firmstead/domain/money';
import { formatPhone } from '@firmstead/domain/phones';
import { convertToPlainText } from '@firmstead/domain/rich-text/parseRichText';
import { convertToSentenceCase } from '@firmstead/domain/text';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { ROLE_LABELS } from '../config/roles';
import { formatDate, formatTime } from './dateDisplay';
import { formatNumber } from './numberFormat';

const FIELD_LABELS = {
    at: 'When',
    attachmentId: 'File',
    depositAccountId: 'Paid into',
    desc: 'Description',
    email: 'E-mail',
    fiscalStartMonth: 'Fiscal year starts in',
    importedCount: 'Records',
    isCash: 'Cash or bank account',
    qty: 'Quantity',
    recurrence: 'Repeats',
    siteLat: 'Site latitude',
    siteLng: 'Site longitude',
    siteRadiusM: 'Site radius in metres',
};

const AMOUNT_FIELDS = [
    'amount',
    'credit',
    'creditedAmount',
    'debit',
    'monthly',
    'net',
    'paidAmount',
    'salary',
    'tax',
    'total',
    'unitPrice',
    'value',
];
const ENUM_FIELDS = [
    'cashFlowCategory',
    'direction',
    'industry',
    'kind',
    'onSite',
    'sourceType',
    'stage',
    'status',
    'systemRole',
    'type',
];
const RICH_TEXT_FIELDS = ['summary', 'text'];
const DATE_FIELD_PATTERN = /^(date|start|end|due|expectedClose)$|Date$/;
const TIMESTAMP_FIELD_PATTERN = /^(at|clockIn|clockOut)$|At$/;

const FIELD_FORMATTERS = {
    fiscalStartMonth: (month) => formatDate(`2024-${String(month).padStart(2, '0')}-01`, 'MMMM'),
    fiscalYear: String,
    phone: formatPhone,
    recurrence: (recurrence) => RECURRENCE_LABELS[recurrence],
    role: (role) => ROLE_LABELS[role],
    scores: (scores) =>
        Object.entries(scores)
            .map((entry) => entry.join(' '))
            .join(', ') || 'Empty',
    // 1 January 2024 is a Monday, which is ISO weekday 1.
    workWeek: (weekday) => formatDate(`2024-01-0${weekday}`, 'EEE'),
    year: String,
};

export const getFieldLabel = (fieldName) =>
    FIELD_LABELS[fieldName] ?? convertToSentenceCase(fieldName.replace(/Id$/, ''));

/** Whether a new record's summary lists the field that has `value`. */
export const isValueSet = (value) => ![undefined, null, false].includes(value);

const formatText = (fieldName, text, { timeZone, findRecordTitle }) => {
    if (fieldName.endsWith('Id')) {
        return findRecordTitle(text) ?? 'Another record';
    }
    if (RICH_TEXT_FIELDS.includes(fieldName)) {
        return convertToPlainText(text);
    }
    if (DATE_FIELD_PATTERN.test(fieldName)) {
        return formatDate(text);
    }
    if (TIMESTAMP_FIELD_PATTERN.test(fieldName)) {
        return `${formatDate(getLocalDate(text, timeZone))}, ${formatTime(text, timeZone)}`;
    }
    // A customer's `industry` is free text, whereas an organization's is an enum.
    const isEnumValue = ENUM_FIELDS.includes(fieldName) && /^[a-z_]+$/.test(text);
    return isEnumValue ? convertToSentenceCase(text) : text;
};

/** `context` is { timeZone, findRecordTitle }. */
export const formatFieldValue = (fieldName, value, context) => {
    if (value === null || value === undefined) {
        return 'Empty';
    }
    if (Array.isArray(value)) {
        const separator = typeof value[0] === 'object' ? '\n' : '; ';
        return value.map((item) => formatFieldValue(fieldName, item, context)).join(separator);
    }
    if (Object.hasOwn(FIELD_FORMATTERS, fieldName)) {
        return FIELD_FORMATTERS[fieldName](value);
    }
    switch (typeof value) {
        case 'boolean':
            return value ? 'Yes' : 'No';
        case 'number':
            return AMOUNT_FIELDS.includes(fieldName) ? formatAmount(value) : formatNumber(value);
        case 'object':
            return Object.entries(value)
                .filter(([, item]) => item)
                .map(
                    ([name, item]) =>
                        `${getFieldLabel(name)} ${formatFieldValue(name, item, context)}`,
                )
                .join(', ');
        default:
            return formatText(fieldName, value, context);
    }
};
