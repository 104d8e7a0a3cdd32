// The chart of accounts that a new organization starts with. A code's first digit gives its type.
import { getDefaultCashFlowCategory } from './accounts.js';

const TYPE_BY_FIRST_DIGIT = {
    1: 'asset',
    2: 'liability',
    3: 'equity',
    4: 'income',
    5: 'expense',
    6: 'expense',
};

// Cost and overhead accounts sit under one parent each.
const PARENT_CODE_BY_FIRST_DIGIT = { 5: '5000', 6: '6000' };

const COMMON_ACCOUNTS = [
    { code: '1000', name: 'Cash', systemRole: 'cash', isCash: true },
    { code: '1010', name: 'Bank, current', isCash: true },
    { code: '1020', name: 'Bank, savings', isCash: true },
    { code: '1100', name: 'Receivables', systemRole: 'receivables' },
    { code: '1400', name: 'Prepaid expenses' },
    { code: '1600', name: 'Office equipment', cashFlowCategory: 'investing' },
    { code: '1700', name: 'Accumulated depreciation', cashFlowCategory: 'investing' },
    { code: '2000', name: 'Payables' },
    { code: '2100', name: 'Tax payable', systemRole: 'tax_payable' },
    { code: '2200', name: 'Wages payable' },
    { code: '2500', name: 'Loans', cashFlowCategory: 'financing' },
    { code: '3000', name: 'Owner’s capital' },
    { code: '3100', name: 'Owner’s drawings' },
    { code: '3900', name: 'Opening equity', systemRole: 'opening_equity' },
    { code: '4000', name: 'Income', systemRole: 'income' },
    { code: '4900', name: 'Other income' },
    { code: '5000', name: 'Direct costs' },
    { code: '6000', name: 'Overheads' },
    { code: '6100', name: 'Salaries and wages' },
    { code: '6200', name: 'Rent' },
    { code: '6300', name: 'Utilities' },
    { code: '6400', name: 'Insurance' },
    { code: '6500', name: 'Marketing' },
    { code: '6600', name: 'Bank fees and interest' },
    { code: '6700', name: 'Depreciation' },
    { code: '6800', name: 'Bad debts', systemRole: 'bad_debt' },
];

const ACCOUNTS_BY_INDUSTRY = {
    automotive: [
        { code: '1200', name: 'Vehicle stock' },
        { code: '1210', name: 'Parts stock' },
        { code: '1500', name: 'Workshop equipment', cashFlowCategory: 'investing' },
        { code: '4100', name: 'Vehicle sales' },
        { code: '4200', name: 'Service and repairs' },
        { code: '5100', name: 'Cost of vehicles sold' },
        { code: '5200', name: 'Parts and consumables' },
        { code: '5300', name: 'Warranty work' },
    ],
    construction: [
        { code: '1150', name: 'Retention receivable' },
        { code: '1200', name: 'Work in progress' },
        { code: '1500', name: 'Plant and equipment', cashFlowCategory: 'investing' },
        { code: '4100', name: 'Contract revenue' },
        { code: '5100', name: 'Building materials' },
        { code: '5200', name: 'Fuel and site power' },
        { code: '5300', name: 'Subcontractors' },
        { code: '5400', name: 'Equipment hire' },
    ],
    consumer_goods: [
        { code: '1200', name: 'Goods in stock' },
        { code: '1500', name: 'Shop and warehouse fittings', cashFlowCategory: 'investing' },
        { code: '4100', name: 'Wholesale sales' },
        { code: '4200', name: 'Retail sales' },
        { code: '5100', name: 'Cost of goods sold' },
        { code: '5200', name: 'Packaging' },
        { code: '5300', name: 'Freight and delivery' },
    ],
    healthcare: [
        { code: '1150', name: 'Insurance claims receivable' },
        { code: '1200', name: 'Medicine stock' },
        { code: '1500', name: 'Medical equipment', cashFlowCategory: 'investing' },
        { code: '4100', name: 'Patient fees' },
        { code: '4200', name: 'Pharmacy sales' },
        { code: '5100', name: 'Medical supplies' },
        { code: '5200', name: 'Laboratory fees' },
        { code: '5300', name: 'Visiting clinicians' },
    ],
    manufacturing: [
        { code: '1200', name: 'Raw materials' },
        { code: '1210', name: 'Work in progress' },
        { code: '1220', name: 'Finished goods' },
        { code: '1500', name: 'Machinery', cashFlowCategory: 'investing' },
        { code: '4100', name: 'Product sales' },
        { code: '5100', name: 'Materials used' },
        { code: '5200', name: 'Direct labour' },
        { code: '5300', name: 'Factory power and upkeep' },
    ],
    other: [
        { code: '1500', name: 'Vehicles and equipment', cashFlowCategory: 'investing' },
        { code: '4100', name: 'Service fees' },
        { code: '5100', name: 'Purchases' },
        { code: '5200', name: 'Contractors' },
    ],
};

/** Returns the accounts in code order, so each `parentCode` precedes its children. */
export const getStarterAccounts = (industry) =>
    [...COMMON_ACCOUNTS, ...ACCOUNTS_BY_INDUSTRY[industry]]
        .sort((first, second) => Number(first.code) - Number(second.code))
        .map((account) => {
            const type = TYPE_BY_FIRST_DIGIT[account.code[0]];
            const parentCode = PARENT_CODE_BY_FIRST_DIGIT[account.code[0]];
            return {
                type,
                cashFlowCategory: getDefaultCashFlowCategory(type),
                parentCode: parentCode === account.code ? undefined : parentCode,
                ...account,
            };
        });
