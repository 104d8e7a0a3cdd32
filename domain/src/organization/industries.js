// The industries, and the leave types and KPIs that each one starts with.

export const INDUSTRY_LABELS = {
    automotive: 'Automotive',
    construction: 'Construction',
    consumer_goods: 'Consumer goods',
    healthcare: 'Healthcare',
    manufacturing: 'Manufacturing',
    other: 'Other',
};

export const KPIS_BY_INDUSTRY = {
    automotive: [
        { name: 'Vehicles sold', direction: 'increase' },
        { name: 'Workshop utilization', direction: 'increase' },
        { name: 'First-time fix rate', direction: 'increase' },
        { name: 'Days in stock', direction: 'decrease' },
        { name: 'Parts revenue', direction: 'increase' },
    ],
    construction: [
        { name: 'Projects delivered on time', direction: 'increase' },
        { name: 'Bid win rate', direction: 'increase' },
        { name: 'Lost-time incidents', direction: 'decrease' },
        { name: 'Cost overrun', direction: 'decrease' },
        { name: 'Safety training completed', direction: 'increase' },
    ],
    consumer_goods: [
        { name: 'Sell-through rate', direction: 'increase' },
        { name: 'Gross margin', direction: 'increase' },
        { name: 'Orders delivered in full', direction: 'increase' },
        { name: 'Return rate', direction: 'decrease' },
        { name: 'New outlets', direction: 'increase' },
    ],
    healthcare: [
        { name: 'Patients seen', direction: 'increase' },
        { name: 'Average waiting time', direction: 'decrease' },
        { name: 'Patient satisfaction', direction: 'increase' },
        { name: 'Missed appointments', direction: 'decrease' },
        { name: 'Claims paid first time', direction: 'increase' },
    ],
    manufacturing: [
        { name: 'Units produced', direction: 'increase' },
        { name: 'First-pass yield', direction: 'increase' },
        { name: 'Machine downtime', direction: 'decrease' },
        { name: 'On-time delivery', direction: 'increase' },
        { name: 'Scrap rate', direction: 'decrease' },
    ],
    other: [
        { name: 'Revenue', direction: 'increase' },
        { name: 'New customers', direction: 'increase' },
        { name: 'Customer retention', direction: 'increase' },
        { name: 'Days to get paid', direction: 'decrease' },
        { name: 'Staff turnover', direction: 'decrease' },
    ],
};

const COMMON_LEAVE_TYPES = [
    { name: 'Annual leave', annualDays: 20 },
    { name: 'Sick leave', annualDays: 10 },
    { name: 'Unpaid leave', annualDays: null },
];

const EXTRA_LEAVE_TYPE_BY_INDUSTRY = {
    automotive: { name: 'Training leave', annualDays: 3 },
    construction: { name: 'Injury leave', annualDays: null },
    consumer_goods: { name: 'Casual leave', annualDays: 5 },
    healthcare: { name: 'Study leave', annualDays: 5 },
    manufacturing: { name: 'Plant shutdown leave', annualDays: 5 },
    other: { name: 'Casual leave', annualDays: 5 },
};

export const getStarterLeaveTypes = (industry) => [
    ...COMMON_LEAVE_TYPES,
    EXTRA_LEAVE_TYPE_BY_INDUSTRY[industry],
];
