import { normalizePhoneField } from '@firmstead/domain/phones';
import { contactRepository } from './contacts.repository.js';

export const createContact = (context, input) => {
    const values = normalizePhoneField(input, context.organization.country);
    return contactRepository.insertRecord(context, values);
};

export const updateContact = (context, contact, input) => {
    const values = normalizePhoneField(input, context.organization.country);
    return contactRepository.updateRecord(context, contact, values);
};
