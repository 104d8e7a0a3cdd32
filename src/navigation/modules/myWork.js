// Every member has these sections. Each screen wraps itself in LinkedEmployeeBoundary.
import MyProfileScreen from '../../screens/my-work/MyProfileScreen';

export const myWorkModule = {
    label: 'My work',
    icon: 'account-outline',
    sections: [
        {
            name: 'MyProfile',
            label: 'Profile',
            icon: 'account-outline',
            component: MyProfileScreen,
        },
    ],
};
