// Courses that are finished, partly overdue, due soon and just assigned.
import { addCalendarDays } from '@firmstead/domain/dates';
import {
    createAssignment,
    updateAssignment,
} from '../../server/src/modules/talent/assignments.service.js';
import { courseRepository } from '../../server/src/modules/talent/courses.repository.js';

const NOTICE_DAY_COUNT = 45;
const MAX_COMPLETION_DAY_COUNT = 35;

// `dueDayOffset` is relative to today.
const COURSES = [
    {
        title: 'Site safety induction',
        hours: 4,
        departments: ['Projects', 'Site crew', 'Supply'],
        dueDayOffset: -440,
        completedShare: 1,
    },
    {
        title: 'VAT and withholding tax',
        hours: 6,
        departments: ['Finance', 'Sales'],
        dueDayOffset: -200,
        completedShare: 1,
    },
    {
        title: 'Working at height',
        hours: 8,
        departments: ['Projects', 'Site crew'],
        dueDayOffset: -9,
        completedShare: 0.8,
    },
    {
        title: 'First aid',
        hours: 7.5,
        departments: ['People', 'Projects'],
        dueDayOffset: 5,
        completedShare: 0.4,
    },
    {
        title: 'Contract management',
        hours: 12,
        departments: ['Management', 'Sales', 'Projects'],
        dueDayOffset: 40,
        completedShare: 0,
    },
];

const seedCourse = async (demo, { departments, dueDayOffset, completedShare, ...fields }) => {
    const { employees, random, runAsRole, today } = demo;
    const due = addCalendarDays(today, dueDayOffset);
    const assignedDate = addCalendarDays(due, -NOTICE_DAY_COUNT);
    const attendees = employees.filter(
        ({ department, hireDate, endDate }) =>
            departments.includes(department) && hireDate <= assignedDate && !endDate,
    );
    const course = await runAsRole('talent', assignedDate, (context) =>
        courseRepository.insertRecord(context, fields),
    );

    for (const [index, employee] of attendees.entries()) {
        const assignment = await runAsRole('talent', assignedDate, (context) =>
            createAssignment(context, { courseId: course.id, employeeId: employee.id, due }),
        );
        if (index < attendees.length * completedShare) {
            const completedDate = addCalendarDays(
                assignedDate,
                random.getInteger(5, MAX_COMPLETION_DAY_COUNT),
            );
            await runAsRole('talent', completedDate, (context) =>
                updateAssignment(context, assignment, { completedAt: context.now.toISOString() }),
            );
        }
    }
};

export const seedTraining = async (demo) => {
    for (const course of COURSES) {
        await seedCourse(demo, course);
    }
};
