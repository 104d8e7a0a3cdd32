import AssignmentFormDialog from '../../components/talent/AssignmentFormDialog';
import CandidateFormDialog from '../../components/talent/CandidateFormDialog';
import CourseFormDialog from '../../components/talent/CourseFormDialog';
import OpeningFormDialog from '../../components/talent/OpeningFormDialog';
import EmployeeListScreen from '../../screens/hr/EmployeeListScreen';
import AssignmentListScreen from '../../screens/talent/AssignmentListScreen';
import CandidateBoardScreen from '../../screens/talent/CandidateBoardScreen';
import CandidateListScreen from '../../screens/talent/CandidateListScreen';
import CourseListScreen from '../../screens/talent/CourseListScreen';
import OpeningListScreen from '../../screens/talent/OpeningListScreen';
import { hrModule } from './hr';

export const talentModule = {
    label: 'Talent',
    icon: 'school-outline',
    sections: [
        {
            name: 'Openings',
            label: 'Openings',
            icon: 'briefcase-outline',
            component: OpeningListScreen,
            permission: 'openings.read',
        },
        {
            name: 'Candidates',
            label: 'Candidates',
            icon: 'account-search-outline',
            component: CandidateBoardScreen,
            permission: 'candidates.read',
            routeNames: ['CandidateList'],
        },
        {
            name: 'Training',
            label: 'Training',
            icon: 'school-outline',
            component: CourseListScreen,
            permission: 'courses.read',
            routeNames: ['Assignments'],
        },
        {
            name: 'Directory',
            label: 'Employees',
            icon: 'account-group-outline',
            component: EmployeeListScreen,
            permission: 'employees.read',
            routeNames: ['Employees'],
            isListed: (membership) => !hrModule.isListed(membership),
        },
    ],
    screens: [
        { name: 'CandidateList', component: CandidateListScreen, permission: 'candidates.read' },
        { name: 'Assignments', component: AssignmentListScreen, permission: 'assignments.read' },
    ],
    recordRoutes: {
        openings: 'Openings',
        candidates: 'CandidateList',
        courses: 'Training',
        assignments: 'Assignments',
    },
    recordForms: {
        openings: { dialog: OpeningFormDialog },
        candidates: { dialog: CandidateFormDialog },
        courses: { dialog: CourseFormDialog },
        assignments: { dialog: AssignmentFormDialog },
    },
};
