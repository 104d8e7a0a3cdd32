import { memo } from 'react';

import AmountInputField from '../../ui/AmountInputField';
import NumberInputField from '../../ui/NumberInputField';
import TextInputField from '../../ui/TextInputField';
import LineEditorLayout from '../LineEditorLayout';

const InvoiceLineFields = ({ index, onRemove }) => {
    const itemNumber = index + 1;
    const getFieldProps = (fieldName, label) => ({
        name: `lines.${index}.${fieldName}`,
        label: `${label}, item ${itemNumber}`,
        placeholder: label,
        isLabelHidden: true,
    });

    return (
        <LineEditorLayout
            mainField={<TextInputField {...getFieldProps('desc', 'Description')} />}
            firstNumberField={<NumberInputField isSigned {...getFieldProps('qty', 'Quantity')} />}
            secondNumberField={
                <AmountInputField isSigned {...getFieldProps('unitPrice', 'Unit price')} />
            }
            removeLabel={`Remove item ${itemNumber}`}
            onRemove={onRemove && (() => onRemove(index))}
        />
    );
};

export default memo(InvoiceLineFields);
