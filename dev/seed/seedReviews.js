// Three half-yearly review cycles: two complete, and one in progress.
import { format } from 'date-fns/format';

import { addCalendarDays, addCalendarMonths, parseCalendarDate } from '@firmstead/domain/dates';
import { isEmployedDuring } from '@firmstead/domain/hr/employees';
import { createReviewCycle } from '../../server/src/modules/hr/reviewCycles.service.js';
import {
    replaceReviewScores,
    reviewRepository,
} from '../../server/src/modules/hr/reviews.repository.js';

const CRITERIA = ['Quality of work', 'Safety', 'Reliability', 'Teamwork', 'Initiative'];
const LIKELY_SCORES = [2, 3, 3, 3, 4, 4, 4, 4, 5, 5];
const COMMENTS = [
    'Dependable through a busy half year. Ready to take on more of the planning.',
    'Careful work and good relations with the client. Raise delays earlier.',
    'Helped new colleagues settle in. Keep the paperwork up to date.',
    'Kept the work moving through the monsoon. The next step is to lead a small team.',
];

const pickCurrentStatus = ({ employeesByRole, random }, employee) =>
    employee === employeesByRole.employee || employee === employeesByRole.hr
        ? 'submitted'
        : random.pickItem(['draft', 'submitted', 'acknowledged']);

// Most demo employees have no login to acknowledge with, so reviews skip the service's access rules.
const seedCycle = async (context, demo) => {
    const { today: date } = context;
    const { employees, random } = demo;
    const cycle = await createReviewCycle(context, {
        name: `${format(parseCalendarDate(date), 'MMMM yyyy')} review`,
        criteria: CRITERIA,
        dueDate: addCalendarDays(date, 21),
    });
    for (const employee of employees.filter((person) => isEmployedDuring(person, date, date))) {
        const status = date === demo.today ? pickCurrentStatus(demo, employee) : 'acknowledged';
        const review = await reviewRepository.insertRecord(context, {
            cycleId: cycle.id,
            employeeId: employee.id,
            status,
            comment: status === 'draft' ? null : random.pickItem(COMMENTS),
        });
        if (status !== 'draft') {
            const scores = CRITERIA.map((criterion) => [criterion, random.pickItem(LIKELY_SCORES)]);
            await replaceReviewScores(context, review, Object.fromEntries(scores));
        }
    }
};

export const seedReviews = async (demo) => {
    for (const monthCount of [12, 6, 0]) {
        const date = addCalendarMonths(demo.today, -monthCount);
        await demo.runAsRole('hr', date, (context) => seedCycle(context, demo));
    }
};
