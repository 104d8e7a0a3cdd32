import { defineResource } from '../defineResource.js';
import { idSchema, richTextSchema } from '../fields.js';
import { filterById } from '../filters.js';
import { convertToPlainText } from '../rich-text/parseRichText.js';

const TITLE_WORD_COUNT = 8;

const getStrategyTitle = ({ text = '' }) => {
    const words = convertToPlainText(text).split(/\s+/);
    const title = words.slice(0, TITLE_WORD_COUNT).join(' ');
    return words.length > TITLE_WORD_COUNT ? `${title}…` : title;
};

export const strategyResource = defineResource({
    name: 'strategies',
    label: 'Strategy',
    fields: { goalId: idSchema, text: richTextSchema },
    immutableFields: ['goalId'],
    filters: { goalId: filterById('goalId') },
    getTitle: getStrategyTitle,
});
