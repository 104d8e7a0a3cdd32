import { hasRolePermission } from '@firmstead/domain/permissions';
import EmployeeFormDialog from '../../components/hr/EmployeeFormDialog';
import HolidayFormDialog from '../../components/hr/HolidayFormDialog';
import LeaveAdjustmentFormDialog from '../../components/hr/LeaveAdjustmentFormDialog';
import LeaveRequestDialog from '../../components/hr/LeaveRequestDialog';
import LeaveTypeFormDialog from '../../components/hr/LeaveTypeFormDialog';
import ReviewCycleFormDialog from '../../components/hr/ReviewCycleFormDialog';
import ShiftFormDialog from '../../components/hr/ShiftFormDialog';
import AttendanceScreen from '../../screens/hr/AttendanceScreen';
import EmployeeListScreen from '../../screens/hr/EmployeeListScreen';
import LeaveListScreen from '../../screens/hr/LeaveListScreen';
import LeavePolicyScreen from '../../screens/hr/LeavePolicyScreen';
import ReviewCycleListScreen from '../../screens/hr/ReviewCycleListScreen';
import ReviewFormScreen from '../../screens/hr/ReviewFormScreen';
import ReviewListScreen from '../../screens/hr/ReviewListScreen';
import TimesheetScreen from '../../screens/hr/TimesheetScreen';

export const hrModule = {
    label: 'HR',
    icon: 'account-group-outline',
    isListed: (membership) => hasRolePermission(membership, 'employees.readProfile'),
    sections: [
        {
            name: 'Employees',
            label: 'Employees',
            icon: 'account-group-outline',
            component: EmployeeListScreen,
            permission: 'employees.read',
        },
        {
            name: 'Attendance',
            label: 'Attendance',
            icon: 'clock-check-outline',
            component: AttendanceScreen,
            permission: 'attendance.read',
            routeNames: ['Timesheet'],
        },
        {
            name: 'Leave',
            label: 'Leave',
            icon: 'calendar-check-outline',
            component: LeaveListScreen,
            permission: 'leave-requests.read',
            routeNames: ['LeavePolicy'],
        },
        {
            name: 'ReviewCycles',
            label: 'Reviews',
            icon: 'star-outline',
            component: ReviewCycleListScreen,
            permission: 'review-cycles.read',
            routeNames: ['Reviews', 'ReviewForm'],
        },
    ],
    screens: [
        { name: 'Timesheet', component: TimesheetScreen, permission: 'timesheet.read' },
        { name: 'LeavePolicy', component: LeavePolicyScreen, permission: 'leave-types.read' },
        { name: 'Reviews', component: ReviewListScreen, permission: 'reviews.read' },
        { name: 'ReviewForm', component: ReviewFormScreen, permission: 'reviews.update' },
    ],
    recordRoutes: {
        employees: 'Employees',
        'leave-requests': 'Leave',
        'review-cycles': 'ReviewCycles',
        reviews: 'Reviews',
    },
    recordForms: {
        employees: { dialog: EmployeeFormDialog },
        attendance: { dialog: ShiftFormDialog },
        holidays: { dialog: HolidayFormDialog },
        'leave-types': { dialog: LeaveTypeFormDialog },
        'leave-requests': { dialog: LeaveRequestDialog },
        'leave-adjustments': { dialog: LeaveAdjustmentFormDialog },
        'review-cycles': { dialog: ReviewCycleFormDialog },
        reviews: { routeName: 'ReviewForm' },
    },
};
