// Works out how a file writes dates and amounts, and asks when its cells do not settle it.
import { formatLongDate } from '../dates.js';
import { convertToLatinDigits, listDecimalSeparators, parseDecimal } from '../numberParsing.js';
import { DATE_ORDERS, parseDateText } from './dateParsing.js';
import { quoteCell } from './importReport.js';

/** Returns the order that reads the most of `texts`. */
export const chooseDateOrder = (texts, today, report) => {
    const readings = DATE_ORDERS.map((dateOrder) => {
        const dates = texts.map((text) => parseDateText(text, { dateOrder, today }));
        return { dateOrder, dates, validCount: dates.filter(Boolean).length };
    });
    const maxValidCount = Math.max(...readings.map(({ validCount }) => validCount));
    const bestReadings = readings.filter(({ validCount }) => validCount === maxValidCount);
    const listDates = (index) => bestReadings.map(({ dates }) => dates[index]).filter(Boolean);
    const dateCounts = texts.map((_, index) => new Set(listDates(index)).size);
    // The example is a cell on which as many orders as possible disagree.
    const exampleIndex = dateCounts.indexOf(dateCounts.includes(3) ? 3 : 2);
    if (exampleIndex < 0) {
        return bestReadings[0].dateOrder;
    }

    const labels = bestReadings
        .filter(({ dates }) => dates[exampleIndex])
        .map(({ dateOrder, dates }) => [dateOrder, formatLongDate(dates[exampleIndex])]);
    const prompt = `Which date is ${quoteCell(texts[exampleIndex])}?`;
    return (
        report.askQuestion('dateOrder', prompt, Object.fromEntries(labels)) ??
        bestReadings[0].dateOrder
    );
};

// Only a mark before exactly three digits can be a thousands separator.
const isAmbiguousNumber = (text) =>
    /[.,]\d{3}(?!\d)/.test(convertToLatinDigits(text)) && listDecimalSeparators(text).length === 2;

/** Returns the separator for those of `texts` that either one can read, such as "1.234". */
export const chooseDecimalSeparator = (texts, report) => {
    const ambiguousText = texts.find(isAmbiguousNumber);
    if (!ambiguousText) {
        return '.';
    }
    const evidentSeparators = new Set(
        texts
            .map(listDecimalSeparators)
            .filter(({ length }) => length === 1)
            .flat(),
    );
    if (evidentSeparators.size === 1) {
        return [...evidentSeparators][0];
    }

    const describeReading = (separator) => {
        const role = ambiguousText.includes(separator)
            ? 'starts the decimals'
            : 'separates thousands';
        return `${parseDecimal(ambiguousText, separator).value}: the mark ${role}`;
    };
    const labels = { '.': describeReading('.'), ',': describeReading(',') };
    const prompt = `How much is ${quoteCell(ambiguousText)}?`;
    // Until it is answered, the thousands reading avoids errors about a third decimal.
    return (
        report.askQuestion('decimalSeparator', prompt, labels) ??
        (ambiguousText.includes(',') ? '.' : ',')
    );
};
