// Courses and assignments in the user's words.
import {
    buildDueAssignmentsQuery,
    buildOverdueAssignmentsQuery,
    deriveAssignmentStatus,
} from '@firmstead/domain/talent/training';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { formatListDate } from '../../utils/dateDisplay';
import { formatNumber } from '../../utils/numberFormat';

const ASSIGNMENT_STATUSES = {
    assigned: { label: 'To do', tone: 'info' },
    due_soon: { label: 'Due soon', tone: 'warning' },
    overdue: { label: 'Overdue', tone: 'danger' },
    completed: { label: 'Completed', tone: 'success' },
};

export const getAssignmentStatus = (assignment, today) =>
    ASSIGNMENT_STATUSES[deriveAssignmentStatus(assignment, today)];

export const describeAssignmentDate = ({ due, completedAt }, { today, timeZone }) => {
    if (completedAt) {
        return `Done ${formatListDate(getLocalDate(completedAt, timeZone), today)}`;
    }
    return due ? `Due ${formatListDate(due, today)}` : 'No due date';
};

export const formatCourseHours = (hours) =>
    hours ? `${formatNumber(hours)} ${hours === 1 ? 'hour' : 'hours'}` : '';

export const describeCourseProgress = ({ assignedCount, completedCount }) =>
    assignedCount === 0 ? 'Not assigned yet' : `${completedCount} of ${assignedCount} completed`;

export const buildAssignmentViews = (today) => [
    { value: 'incomplete', label: 'To do', query: { isCompleted: false } },
    { value: 'due', label: 'Due', query: buildDueAssignmentsQuery(today) },
    { value: 'overdue', label: 'Overdue', query: buildOverdueAssignmentsQuery(today) },
    { value: 'completed', label: 'Completed', query: { isCompleted: true } },
];
