// Points to a customer that already has the name in the enclosing form.
import { useFormContext, useWatch } from 'react-hook-form';

import { findCustomerByName } from '@firmstead/domain/crm/customers';
import { useRecordList } from '../../hooks/useRecordList';
import Banner from '../ui/Banner';

const DuplicateCustomerBanner = ({ onSelect }) => {
    const name = useWatch({ name: 'name' }).trim();
    const { isSubmitting } = useFormContext().formState;
    const { records } = useRecordList('customers', { search: name }, { isEnabled: name !== '' });
    const customer = findCustomerByName(records, name);
    // While the form is submitting, the match is its own pending record.
    if (!customer || isSubmitting) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            message={`${customer.name} is already ${customer.archived ? 'an archived' : 'a'} customer.`}
            actionLabel="Use that one"
            onAction={() => onSelect(customer)}
        />
    );
};

export default DuplicateCustomerBanner;
