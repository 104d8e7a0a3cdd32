import { contactResource } from '@firmstead/domain/crm/contacts';
import { contactRepository } from './contacts.repository.js';
import { createContact, updateContact } from './contacts.service.js';

export const contactRoutes = [
    {
        method: 'GET',
        path: '/contacts',
        permission: 'contacts.read',
        schema: contactResource.querySchema,
        handle: contactRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/contacts/:id',
        permission: 'contacts.read',
        load: contactRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/contacts',
        permission: 'contacts.create',
        schema: contactResource.createSchema,
        handle: createContact,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/contacts/:id',
        permission: 'contacts.update',
        schema: contactResource.updateSchema,
        load: contactRepository.getRecord,
        handle: updateContact,
    },
    {
        method: 'DELETE',
        path: '/contacts/:id',
        permission: 'contacts.delete',
        load: contactRepository.getRecord,
        handle: contactRepository.deleteRecord,
    },
];
