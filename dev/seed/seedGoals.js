// Objectives that are half way through their year, with key results in every status. A value that
// another module records is read from that module.
import { addCalendarMonths, getMonthEnd, getMonthStart } from '@firmstead/domain/dates';
import { MINOR_UNITS_PER_UNIT } from '@firmstead/domain/money';
import { invoiceRepository } from '../../server/src/modules/accounting/invoices.repository.js';
import { dealRepository } from '../../server/src/modules/crm/deals.repository.js';
import { createGoal } from '../../server/src/modules/epm/goals.service.js';
import { strategyRepository } from '../../server/src/modules/epm/strategies.repository.js';
import { assignmentRepository } from '../../server/src/modules/talent/assignments.repository.js';

const buildIncrease = (current, target, unit) => ({ direction: 'increase', current, target, unit });

const buildDecrease = (baseline, current, target, unit) => ({
    direction: 'decrease',
    baseline,
    current,
    target,
    unit,
});

// A key result is a title, an owner's name and a measure.
const buildObjectives = ({ invoicedTaka, wonDealCount, trainedCount, traineeCount }) => [
    {
        title: 'Grow the order book',
        ownerName: 'Nadia Rahman',
        strategy:
            '<p>Win <b>repeat work</b> from schools and clinics.</p><ul><li>Visit each past customer every quarter</li><li>Quote within five working days</li></ul>',
        keyResults: [
            ['Work invoiced', 'Bina Sarkar', buildIncrease(invoicedTaka, 60_000_000, 'BDT')],
            ['Contracts won', 'Tanvir Ahmed', buildIncrease(wonDealCount, 14, 'contracts')],
        ],
    },
    {
        title: 'Hand over on time and on budget',
        ownerName: 'Imran Karim',
        strategy:
            '<p>Order steel and cement <b>three weeks ahead</b>, and review costs each Monday.</p>',
        keyResults: [
            ['Projects delivered on time', 'Farid Khan', buildIncrease(7, 12, 'projects')],
            ['Cost overrun', 'Yasmin Sultana', buildDecrease(9, 7.5, 3, '%')],
            ['Defects open at handover', 'Arif Hasan', buildDecrease(30, 21, 10, 'defects')],
        ],
    },
    {
        title: 'Send everyone home safe',
        ownerName: 'Shirin Alam',
        strategy: '<p>Start each shift with a <i>ten-minute</i> briefing led by the foreman.</p>',
        keyResults: [
            ['Lost-time incidents', 'Maya Noor', buildDecrease(4, 1, 0, 'a quarter')],
            [
                'Trained to work at height',
                'Rumana Islam',
                buildIncrease(trainedCount, traineeCount, 'people'),
            ],
            ['Scaffolds inspected', 'Arif Hasan', buildIncrease(8, 8, 'scaffolds')],
        ],
    },
];

const loadRecordedValues = async (context, startDate) => {
    const invoiceQuery = { status: ['issued', 'partial', 'paid'], from: startDate };
    const invoices = await invoiceRepository.getListTotals(context, invoiceQuery, 'net');
    const wonDeals = (await dealRepository.findRecords(context)).filter(
        ({ stage, stageChangedAt }) => stage === 'won' && stageChangedAt >= startDate,
    );
    const trainees = (await assignmentRepository.findRecords(context)).filter(
        ({ courseTitle }) => courseTitle === 'Working at height',
    );
    return {
        invoicedTaka: invoices.amount / MINOR_UNITS_PER_UNIT,
        wonDealCount: wonDeals.length,
        trainedCount: trainees.filter(({ completedAt }) => completedAt).length,
        traineeCount: trainees.length,
    };
};

export const seedGoals = async ({ employees, runAsRole, today }) => {
    const startDate = addCalendarMonths(getMonthStart(today), -6);
    const due = getMonthEnd(addCalendarMonths(startDate, 11));
    const values = await runAsRole('executive', today, (context) =>
        loadRecordedValues(context, startDate),
    );

    await runAsRole('executive', startDate, async (context) => {
        const addGoal = (title, ownerName, fields) => {
            const ownerId = employees.find(({ name }) => name === ownerName).id;
            return createGoal(context, { title, ownerId, startDate, due, ...fields });
        };
        for (const { title, ownerName, strategy, keyResults } of buildObjectives(values)) {
            const { id } = await addGoal(title, ownerName, { direction: 'increase' });
            await strategyRepository.insertRecord(context, { goalId: id, text: strategy });
            for (const [keyResultTitle, keyResultOwnerName, measure] of keyResults) {
                await addGoal(keyResultTitle, keyResultOwnerName, { ...measure, parentId: id });
            }
        }
    });
};
