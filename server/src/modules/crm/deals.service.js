import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import { getStageChangedAt } from '@firmstead/domain/stages';
import { dealRepository } from './deals.repository.js';

export const createDeal = (context, input) =>
    dealRepository.insertRecord(context, { ...input, stageChangedAt: context.now.toISOString() });

export const updateDeal = (context, deal, input) => {
    const changes = getChangedFields(deal, input);
    if (changes.customerId && deal.hasInvoice) {
        throw new RuleViolationError(
            'deal_has_invoice',
            `customerId cannot change, because deal ${deal.id} has an invoice`,
            { customerId: 'This deal has an invoice, so its customer can’t be changed.' },
        );
    }
    const stageChangedAt = getStageChangedAt(deal, changes, context.now.toISOString());
    return dealRepository.updateRecord(context, deal, { ...changes, stageChangedAt });
};
