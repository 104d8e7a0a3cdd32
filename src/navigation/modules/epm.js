import GoalFormDialog from '../../components/epm/GoalFormDialog';
import StrategyFormDialog from '../../components/epm/StrategyFormDialog';
import GoalTreeScreen from '../../screens/epm/GoalTreeScreen';

export const epmModule = {
    label: 'Performance',
    icon: 'target',
    sections: [
        {
            name: 'Goals',
            label: 'Goals',
            icon: 'target',
            component: GoalTreeScreen,
            permission: 'goals.read',
        },
        {
            name: 'Forecast',
            label: 'Forecast',
            icon: 'chart-line',
            // victory-native is large, so it is evaluated on first use instead of at launch.
            getComponent: () => require('../../screens/epm/ForecastScreen').default,
            permission: 'forecast.read',
        },
    ],
    recordRoutes: { goals: 'Goals' },
    recordForms: { goals: { dialog: GoalFormDialog }, strategies: { dialog: StrategyFormDialog } },
};
