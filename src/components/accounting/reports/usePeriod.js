import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { resolvePeriod } from '@firmstead/domain/accounting/reportPeriods';
import { useSession } from '../../../hooks/useSession';

/**
 * Returns [period, setPeriod], where a period is { from, to, preset? }. It starts as the route's
 * `from` and `to`, or else as the fiscal year to date.
 */
export const usePeriod = () => {
    const { params = {} } = useRoute();
    const { organization, today } = useSession();
    return useState(() => ({
        ...resolvePeriod(params, today, organization.fiscalStartMonth),
        preset: 'thisYear',
    }));
};
