import { memo } from 'react';

import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import AmountInputField from '../../ui/AmountInputField';
import NumberInputField from '../../ui/NumberInputField';
import TextInputField from '../../ui/TextInputField';
import LineEditorLayout from '../LineEditorLayout';

const InvoiceLineFields = ({ index, onRemove }) => {
    const { isNarrow } = useWindowSizeClass();
    const itemNumber = index + 1;
    const getFieldProps = (fieldName, label) => ({
        name: `lines.${index}.${fieldName}`,
        label: `${label}, item ${itemNumber}`,
        placeholder: label,
        isLabelHidden: true,
    });
    // A narrow window has no column headings, so its number fields show their labels.
    const getNumberFieldProps = (fieldName, label) => ({
        ...getFieldProps(fieldName, label),
        isLabelHidden: !isNarrow,
        isSigned: true,
    });

    return (
        <LineEditorLayout
            mainField={<TextInputField {...getFieldProps('desc', 'Description')} />}
            firstNumberField={<NumberInputField {...getNumberFieldProps('qty', 'Quantity')} />}
            secondNumberField={
                <AmountInputField {...getNumberFieldProps('unitPrice', 'Unit price')} />
            }
            removeLabel={`Remove item ${itemNumber}`}
            onRemove={onRemove && (() => onRemove(index))}
        />
    );
};

export default memo(InvoiceLineFields);
