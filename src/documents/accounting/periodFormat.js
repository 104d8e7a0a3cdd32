// A period of { from?, to } as text for the user.
import { MIN_DATE } from '@firmstead/domain/limits';
import { formatDate } from '../../utils/dateDisplay';

export const describePeriod = ({ from, to }) =>
    from && from !== MIN_DATE
        ? `${formatDate(from)} to ${formatDate(to)}`
        : `As of ${formatDate(to)}`;

export const formatPeriodMonth = ({ from }) => formatDate(from, 'MMM yyyy');

export const formatReportSubtitle = (period, currency) =>
    `${describePeriod(period)}, in ${currency}`;
