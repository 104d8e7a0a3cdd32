import { createContact } from '../../server/src/modules/crm/contacts.service.js';
import { customerRepository } from '../../server/src/modules/crm/customers.repository.js';
import { buildContactDetails } from './contactDetails.js';

const DEMO_CUSTOMERS = [
    { name: 'Delta Cold Storage', industry: 'Logistics', address: 'Plot 9, Tejgaon\nDhaka 1208' },
    {
        name: 'Harbour Foods',
        industry: 'Consumer goods',
        address: '22 Strand Road\nChattogram 4000',
    },
    {
        name: 'Lakeview Clinic',
        industry: 'Healthcare',
        address: '5 Lake Drive, Uttara\nDhaka 1230',
        taxNumber: 'BIN 001173820-0203',
    },
    { name: 'Northgate School', industry: 'Education', address: '81 College Road\nGazipur 1700' },
    {
        name: 'Padma Textiles',
        industry: 'Manufacturing',
        address: 'BSCIC Estate\nNarayanganj 1400',
        taxNumber: 'BIN 000931554-0204',
    },
    { name: 'Riverside Homes', industry: 'Property', address: '3 Embankment Road\nDhaka 1207' },
    { name: 'Summit Motors', industry: 'Automotive', address: '140 Airport Road\nDhaka 1229' },
];

const CONTACT_NAMES_BY_CUSTOMER = {
    'Delta Cold Storage': ['Mizanur Rahman'],
    'Harbour Foods': ['Ayesha Siddiqua', 'Pranab Dey'],
    'Lakeview Clinic': ['Salma Khatun', 'Iqbal Bahar'],
    'Northgate School': ['Rokeya Sultana'],
    'Padma Textiles': ['Kabir Bhuiyan', 'Nasrin Akhter', 'Ratan Paul'],
    'Riverside Homes': ['Shahed Latif', 'Moushumi Roy'],
    'Summit Motors': ['Asif Mahmood'],
};

export const seedCustomers = ({ random, runAsRole, startDate }) =>
    runAsRole('sales', startDate, async (context) => {
        const customers = await customerRepository.insertRecords(context, DEMO_CUSTOMERS);
        for (const customer of customers) {
            const [domainLabel] = customer.name.split(' ');
            for (const name of CONTACT_NAMES_BY_CUSTOMER[customer.name]) {
                const details = buildContactDetails(name, domainLabel, random);
                await createContact(context, { ...details, customerId: customer.id });
            }
        }
        return { customers };
    });
