// Every member has these sections. Each screen wraps itself in LinkedEmployeeBoundary.
import MyGoalsScreen from '../../screens/my-work/MyGoalsScreen';
import MyLeaveScreen from '../../screens/my-work/MyLeaveScreen';
import MyProfileScreen from '../../screens/my-work/MyProfileScreen';
import MyReviewsScreen from '../../screens/my-work/MyReviewsScreen';
import MyTrainingScreen from '../../screens/my-work/MyTrainingScreen';
import TimeClockScreen from '../../screens/my-work/TimeClockScreen';

export const myWorkModule = {
    label: 'My work',
    icon: 'account-outline',
    sections: [
        {
            name: 'TimeClock',
            label: 'Time clock',
            icon: 'clock-outline',
            component: TimeClockScreen,
        },
        {
            name: 'MyLeave',
            label: 'Leave',
            icon: 'calendar-blank-outline',
            component: MyLeaveScreen,
        },
        {
            name: 'MyGoals',
            label: 'Goals',
            icon: 'target',
            component: MyGoalsScreen,
        },
        {
            name: 'MyReviews',
            label: 'Reviews',
            icon: 'star-outline',
            component: MyReviewsScreen,
        },
        {
            name: 'MyTraining',
            label: 'Training',
            icon: 'school-outline',
            component: MyTrainingScreen,
        },
        {
            name: 'MyProfile',
            label: 'Profile',
            icon: 'account-outline',
            component: MyProfileScreen,
        },
    ],
};
