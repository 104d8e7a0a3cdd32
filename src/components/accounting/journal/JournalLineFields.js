import { memo } from 'react';

import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { formatNonZeroAmount } from '../../../utils/numberFormat';
import RecordSelectField from '../../records/RecordSelectField';
import AmountInputField from '../../ui/AmountInputField';
import LineEditorLayout from '../LineEditorLayout';

const ACTIVE_ACCOUNTS = { archived: false };

const JournalLineFields = ({ index, onRemove }) => {
    const { isNarrow } = useWindowSizeClass();
    const lineNumber = index + 1;
    const renderAmountField = (fieldName, label) => (
        <AmountInputField
            name={`lines.${index}.${fieldName}`}
            label={`${label}, line ${lineNumber}`}
            placeholder={isNarrow ? label : undefined}
            formatValue={formatNonZeroAmount}
            isLabelHidden
        />
    );

    return (
        <LineEditorLayout
            mainField={
                <RecordSelectField
                    name={`lines.${index}.accountId`}
                    label={`Account, line ${lineNumber}`}
                    placeholder="Choose an account"
                    resourceName="accounts"
                    query={ACTIVE_ACCOUNTS}
                    addLabel="Add account"
                    isLabelHidden
                />
            }
            firstNumberField={renderAmountField('debit', 'Debit')}
            secondNumberField={renderAmountField('credit', 'Credit')}
            removeLabel={`Remove line ${lineNumber}`}
            onRemove={onRemove && (() => onRemove(index))}
        />
    );
};

export default memo(JournalLineFields);
