// Each resource's `listRecords`, `getListTotals` and `getRecord`, as its own routes use them. Exports,
// history and Home read through these, so they show a member no more than those routes do.
import { accountRepository } from './accounting/accounts.repository.js';
import { budgetRepository } from './accounting/budgets.repository.js';
import { creditNoteRepository } from './accounting/creditNotes.repository.js';
import { invoiceRepository } from './accounting/invoices.repository.js';
import { journalRepository } from './accounting/journal.repository.js';
import { obligationRepository } from './accounting/obligations.repository.js';
import { paymentRepository } from './accounting/payments.repository.js';
import { attachmentRepository } from './attachments/attachments.repository.js';
import { contactRepository } from './crm/contacts.repository.js';
import { customerRepository } from './crm/customers.repository.js';
import { dealRepository } from './crm/deals.repository.js';
import { interactionRepository } from './crm/interactions.repository.js';
import { goalRepository } from './epm/goals.repository.js';
import { getGoal, listGoals } from './epm/goals.service.js';
import { strategyRepository } from './epm/strategies.repository.js';
import { attendanceRepository, listShifts } from './hr/attendance.repository.js';
import { employeeRepository } from './hr/employees.repository.js';
import { holidayRepository } from './hr/holidays.repository.js';
import { leaveAdjustmentRepository, leaveRequestRepository } from './hr/leave.repository.js';
import { leaveTypeRepository } from './hr/leaveTypes.repository.js';
import { reviewCycleRepository } from './hr/reviewCycles.repository.js';
import { reviewRepository } from './hr/reviews.repository.js';
import { membershipRepository } from './organization/memberships.repository.js';
import { assignmentRepository } from './talent/assignments.repository.js';
import { candidateRepository } from './talent/candidates.repository.js';
import { courseRepository } from './talent/courses.repository.js';
import { openingRepository } from './talent/openings.repository.js';

export const RECORD_READERS = {
    memberships: membershipRepository,
    attachments: attachmentRepository,
    accounts: accountRepository,
    journal: journalRepository,
    invoices: invoiceRepository,
    payments: paymentRepository,
    'credit-notes': creditNoteRepository,
    budgets: budgetRepository,
    obligations: obligationRepository,
    employees: employeeRepository,
    attendance: { ...attendanceRepository, listRecords: listShifts },
    holidays: holidayRepository,
    'leave-types': leaveTypeRepository,
    'leave-requests': leaveRequestRepository,
    'leave-adjustments': leaveAdjustmentRepository,
    'review-cycles': reviewCycleRepository,
    reviews: reviewRepository,
    customers: customerRepository,
    contacts: contactRepository,
    interactions: interactionRepository,
    deals: dealRepository,
    openings: openingRepository,
    candidates: candidateRepository,
    courses: courseRepository,
    assignments: assignmentRepository,
    goals: { ...goalRepository, listRecords: listGoals, getRecord: getGoal },
    strategies: strategyRepository,
};
