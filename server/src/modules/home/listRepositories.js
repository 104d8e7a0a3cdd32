// The repositories whose lists Home counts, by resource name.
import { invoiceRepository } from '../accounting/invoices.repository.js';
import { journalRepository } from '../accounting/journal.repository.js';
import { obligationRepository } from '../accounting/obligations.repository.js';
import { customerRepository } from '../crm/customers.repository.js';
import { dealRepository } from '../crm/deals.repository.js';
import { goalRepository } from '../epm/goals.repository.js';
import { attendanceRepository } from '../hr/attendance.repository.js';
import { employeeRepository } from '../hr/employees.repository.js';
import { leaveRequestRepository } from '../hr/leave.repository.js';
import { reviewRepository } from '../hr/reviews.repository.js';
import { membershipRepository } from '../organization/memberships.repository.js';
import { assignmentRepository } from '../talent/assignments.repository.js';
import { openingRepository } from '../talent/openings.repository.js';

export const LIST_REPOSITORIES = {
    assignments: assignmentRepository,
    attendance: attendanceRepository,
    customers: customerRepository,
    deals: dealRepository,
    employees: employeeRepository,
    goals: goalRepository,
    invoices: invoiceRepository,
    journal: journalRepository,
    'leave-requests': leaveRequestRepository,
    memberships: membershipRepository,
    obligations: obligationRepository,
    openings: openingRepository,
    reviews: reviewRepository,
};
