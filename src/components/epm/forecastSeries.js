// How the chart and its legend draw each field of a forecast row.
import { colors } from '../../theme/tokens';

export const FORECAST_SERIES = [
    { field: 'actual', label: 'Actual', line: { stroke: colors.accent, strokeWidth: 2.5 } },
    {
        field: 'forecast',
        label: 'Forecast',
        line: { stroke: colors.accent, strokeWidth: 2.5, strokeDasharray: '6, 4' },
    },
    { field: 'budget', label: 'Budget', line: { stroke: colors.faintIcon, strokeWidth: 2 } },
];
