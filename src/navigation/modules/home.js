import HomeScreen from '../../screens/home/HomeScreen';

export const homeModule = {
    label: 'Home',
    icon: 'home-outline',
    sections: [{ name: 'Home', label: 'Home', component: HomeScreen }],
};
