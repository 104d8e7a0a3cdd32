import { RuleViolationError } from '@firmstead/domain/errors';
import { customerRepository, hasCustomerHistory } from './customers.repository.js';

export const deleteCustomer = async (context, customer) => {
    if (await hasCustomerHistory(context, customer)) {
        throw new RuleViolationError(
            'record_in_use',
            `customer ${customer.id} has interactions, deals or invoices`,
            { id: 'This customer has history, so it can’t be deleted. Archive it instead.' },
        );
    }
    await customerRepository.deleteRecord(context, customer);
};
