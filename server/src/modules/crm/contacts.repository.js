import sql from 'sql-template-tag';

import { contactResource } from '@firmstead/domain/crm/contacts';
import { createRepository } from '../../database/createRepository.js';
import { buildCustomerName } from './customers.repository.js';

export const contactRepository = createRepository({
    resource: contactResource,
    tableName: 'contacts',
    buildColumns: () => sql`
        customer_id, name, email, phone, ${buildCustomerName('contacts')} AS customer_name`,
    buildSearchCondition: (pattern) => sql`search_text LIKE ${pattern}`,
});
