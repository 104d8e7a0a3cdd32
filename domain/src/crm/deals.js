import { defineResource } from '../defineResource.js';
import {
    buildEnumSchema,
    dateSchema,
    idSchema,
    nameSchema,
    nonNegativeAmountSchema,
} from '../fields.js';
import { filterByBoolean, filterByEnum, filterById } from '../filters.js';
import { getStageChangedAt } from '../stages.js';

const OPEN_DEAL_STAGES = ['lead', 'qualified', 'proposal'];
const DEAL_STAGES = [...OPEN_DEAL_STAGES, 'won', 'lost'];

export const OPEN_DEALS_QUERY = { stage: OPEN_DEAL_STAGES };

/** The list query for won deals that have no invoice, or only void ones. */
export const UNINVOICED_DEALS_QUERY = { stage: ['won'], hasInvoice: false };

export const isDealOpen = (deal) => OPEN_DEAL_STAGES.includes(deal.stage);

export const isDealOverdue = (deal, today) =>
    isDealOpen(deal) && Boolean(deal.expectedClose) && deal.expectedClose < today;

/** The draft invoice that winning `deal` offers. */
export const buildDealInvoice = (deal) => ({
    customerId: deal.customerId,
    dealId: deal.id,
    lines: [{ desc: deal.title, qty: 1, unitPrice: deal.value }],
    taxRate: 0,
});

export const dealResource = defineResource({
    name: 'deals',
    label: 'Deal',
    fields: {
        customerId: idSchema,
        title: nameSchema,
        value: nonNegativeAmountSchema,
        stage: buildEnumSchema(DEAL_STAGES),
        expectedClose: dateSchema.nullish(),
    },
    defaults: { value: 0, stage: 'lead', hasInvoice: false },
    readOnlyFields: ['customerName', 'stageChangedAt', 'hasInvoice'],
    filters: {
        customerId: filterById('customerId'),
        stage: filterByEnum('stage', DEAL_STAGES),
        hasInvoice: filterByBoolean('hasInvoice'),
    },
    searchFields: ['title', 'customerName'],
    sortFields: { title: 'text', value: 'number', stageChangedAt: 'timestamp' },
    defaultSort: '-stageChangedAt',
    prefetchCount: 2000,
    deriveFields: (deal, { findRecord, changes, now }) => ({
        customerName: findRecord('customers', deal.customerId)?.name,
        stageChangedAt: getStageChangedAt(deal, changes, now),
    }),
});

export const dealTotalsQuerySchema = dealResource.querySchema.pick({ search: true });
