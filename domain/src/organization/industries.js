// The industries, and the leave types and KPI names that each one starts with.

export const INDUSTRY_LABELS = {
    automotive: 'Automotive',
    construction: 'Construction',
    consumer_goods: 'Consumer goods',
    healthcare: 'Healthcare',
    manufacturing: 'Manufacturing',
    other: 'Other',
};

export const KPI_NAMES_BY_INDUSTRY = {
    automotive: [
        'Vehicles sold',
        'Workshop utilization',
        'First-time fix rate',
        'Days in stock',
        'Parts revenue',
    ],
    construction: [
        'Projects delivered on time',
        'Bid win rate',
        'Lost-time incidents',
        'Cost overrun',
        'Safety training completed',
    ],
    consumer_goods: [
        'Sell-through rate',
        'Gross margin',
        'Orders delivered in full',
        'Return rate',
        'New outlets',
    ],
    healthcare: [
        'Patients seen',
        'Average waiting time',
        'Patient satisfaction',
        'Missed appointments',
        'Claims paid first time',
    ],
    manufacturing: [
        'Units produced',
        'First-pass yield',
        'Machine downtime',
        'On-time delivery',
        'Scrap rate',
    ],
    other: ['Revenue', 'New customers', 'Customer retention', 'Days to get paid', 'Staff turnover'],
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
