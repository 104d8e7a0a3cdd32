// Creates goals and forecast history through the API.
import { createPostedEntry } from './accounting.js';
import { readBody } from './clients.js';

/** Halfway between the default `startDate` and `due` of createGoal. */
export const HALF_TIME = '2027-01-11T10:00:00+06:00';

export const createGoal = (client, fields) =>
    readBody(
        client.post('/goals', {
            title: 'Homes handed over',
            target: 100,
            startDate: '2027-01-01',
            due: '2027-01-21',
            ...fields,
        }),
    );

/** Posts each amount of `amountsByMonth` to Income, on the 15th of its 'YYYY-MM' month. */
export const postMonthlyIncome = async (client, amountsByMonth) => {
    for (const [month, amount] of Object.entries(amountsByMonth)) {
        await createPostedEntry(client, {
            date: `${month}-15`,
            debitAccount: 'Cash',
            creditAccount: 'Income',
            amount,
        });
    }
};
