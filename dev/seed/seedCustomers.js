import { customerRepository } from '../../server/src/modules/crm/customers.repository.js';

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

export const seedCustomers = async ({ runAsRole, startDate }) => ({
    customers: await runAsRole('sales', startDate, (context) =>
        customerRepository.insertRecords(context, DEMO_CUSTOMERS),
    ),
});
