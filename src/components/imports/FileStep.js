// Says what the file should hold, shares a template, and opens the document picker.
import {
    MAX_IMPORT_MEGABYTES,
    MAX_IMPORT_ROW_COUNT,
} from '@firmstead/domain/imports/importOptions';
import { useFileExport } from '../../hooks/useFileExport';
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import ImportStepLayout from './ImportStepLayout';

const ROW_HINTS = {
    customers: ['One row for each customer', 'Repeat a customer’s row to add another contact.'],
    employees: [
        'One row for each person',
        'Give a manager by name or by ID. Rows can be in any order.',
    ],
    accounts: [
        'One row for each account',
        'They join your chart of accounts. Opening balances post against opening equity.',
    ],
    journal: [
        'One row for each line of an entry',
        'Import your accounts first. Each entry is posted, so it can be reversed but not edited.',
    ],
    invoices: [
        'One row for each unpaid invoice',
        'What is still owed posts against opening equity, not income. New customers are added.',
    ],
};

const listLabels = (fields) => joinDetails(fields.map(({ label }) => label));

const FileStep = ({ flow, definition, resourceName }) => {
    const { shareCsv } = useFileExport();
    const { fields, requiredFields, nouns, templateRows } = definition;
    const [rowTitle, rowHint] = ROW_HINTS[resourceName];
    const isRequired = (field) => requiredFields.some(([name]) => name === field.name);

    const actions = [
        {
            label: 'Share template',
            variant: 'secondary',
            onPress: () => shareCsv({ title: `Template for ${nouns[1]}`, rows: templateRows }),
        },
        { label: 'Choose file', isOnlineOnly: true, onPress: flow.pickFile },
    ];
    return (
        <ImportStepLayout
            flow={flow}
            stepNumber={1}
            title="Choose a file"
            hint="You’ll see a preview before anything is saved."
            actions={actions}
        >
            <ListSection footnote="Your headings can differ from these. You match them in the next step.">
                <ListRow
                    icon="file-table-outline"
                    title="An Excel (.xlsx) or CSV file"
                    subtitle={`Up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows and ${MAX_IMPORT_MEGABYTES} MB`}
                />
                <ListRow icon="table-row" title={rowTitle} subtitle={rowHint} />
                <ListRow
                    icon="check-circle-outline"
                    title="Columns it needs"
                    subtitle={listLabels(fields.filter(isRequired))}
                />
                <ListRow
                    icon="plus-circle-outline"
                    title="Columns it can also use"
                    subtitle={listLabels(fields.filter((field) => !isRequired(field)))}
                />
            </ListSection>
        </ImportStepLayout>
    );
};

export default FileStep;
