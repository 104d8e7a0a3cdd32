import { forecastQuerySchema } from '@firmstead/domain/epm/forecast';
import { getForecast } from './forecast.service.js';
import { goalRoutes } from './goals.routes.js';
import { strategyRoutes } from './strategies.routes.js';

export const epmRoutes = [
    ...goalRoutes,
    ...strategyRoutes,
    {
        method: 'GET',
        path: '/forecast',
        permission: 'forecast.read',
        schema: forecastQuerySchema,
        handle: getForecast,
    },
];
