// An amount of money. The form holds minor units.
import { formatAmount } from '@firmstead/domain/money';
import { parseAmount } from '@firmstead/domain/numberParsing';
import NumberInputField from './NumberInputField';

const AmountInputField = (props) => (
    <NumberInputField parseText={parseAmount} formatValue={formatAmount} {...props} />
);

export default AmountInputField;
