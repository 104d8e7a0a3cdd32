// The columns of receivables ageing. `minDays` and `maxDays` bound the days past the due date.

export const AGEING_BUCKETS = [
    { label: 'Not due', minDays: null, maxDays: 0 },
    { label: '1–30 days', minDays: 1, maxDays: 30 },
    { label: '31–60 days', minDays: 31, maxDays: 60 },
    { label: '61–90 days', minDays: 61, maxDays: 90 },
    { label: 'Over 90 days', minDays: 91, maxDays: null },
];
