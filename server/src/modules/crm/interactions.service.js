import { interactionRepository } from './interactions.repository.js';

export const createInteraction = (context, input) =>
    interactionRepository.insertRecord(context, {
        ...input,
        at: input.at ?? context.now.toISOString(),
        userId: context.user.id,
    });
