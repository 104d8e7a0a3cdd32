// One test login per role.

export const DEMO_PASSWORD = 'firmstead-demo';

export const DEMO_LOGINS = [
    { role: 'admin', name: 'Nadia Rahman' },
    { role: 'hr', name: 'Shirin Alam' },
    { role: 'accountant', name: 'Bina Sarkar' },
    { role: 'sales', name: 'Tanvir Ahmed' },
    { role: 'talent', name: 'Rumana Islam' },
    { role: 'executive', name: 'Imran Karim' },
    { role: 'employee', name: 'Arif Hasan' },
].map((login) => ({ ...login, email: `${login.role}@meghna.example` }));

export const DEMO_ORGANIZATION = {
    name: 'Meghna Builders',
    industry: 'construction',
    currency: 'BDT',
    fiscalStartMonth: 7,
    timeZone: 'Asia/Dhaka',
    country: 'BD',
    address: 'House 14, Road 7, Banani\nDhaka 1213',
    taxNumber: 'BIN 000482913-0101',
    siteLat: 23.8103,
    siteLng: 90.4125,
    siteRadiusM: 200,
};
