// Actual against budget for one month, or for the year through it. Other props go to ReportLayout.
import { useState } from 'react';

import { listFiscalMonths } from '@firmstead/domain/accounting/reportPeriods';
import { getMonthStart } from '@firmstead/domain/dates';
import {
    buildVarianceTable,
    moveVarianceColumnsFirst,
} from '../../../documents/accounting/budgetTables';
import {
    formatPeriodMonth,
    formatReportSubtitle,
} from '../../../documents/accounting/periodFormat';
import { useComputedResponse } from '../../../hooks/useComputedResponse';
import { useSession } from '../../../hooks/useSession';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import FieldRow from '../../ui/FieldRow';
import SelectInput from '../../ui/SelectInput';
import ReportLayout from '../reports/ReportLayout';

const RANGE_OPTIONS = [
    { value: 'yearToDate', label: 'Year to date' },
    { value: 'month', label: 'Month only' },
];

// The default is the last completed month: a month in progress always looks under budget.
const findDefaultMonth = (months, today) =>
    months.filter(({ to }) => to < today).at(-1) ?? months[0];

const BudgetVarianceView = ({ fiscalYear, renderControls, ...layoutProps }) => {
    const { organization, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const months = listFiscalMonths(fiscalYear, organization.fiscalStartMonth);
    const [to, setTo] = useState(findDefaultMonth(months, today).to);
    const [range, setRange] = useState('yearToDate');
    const { data: report, ...loadState } = useComputedResponse('/reports/budget-variance', {
        fiscalYear,
    });

    const period = { from: range === 'month' ? getMonthStart(to) : months[0].from, to };
    const table = report?.rows.length > 0 && {
        title: 'Budget variance',
        subtitle: formatReportSubtitle(period, organization.currency),
        ...buildVarianceTable(report, period),
    };
    const periodFields = (
        <FieldRow>
            <SelectInput
                label="Month"
                isLabelHidden
                options={months.map((month) => ({
                    value: month.to,
                    label: formatPeriodMonth(month),
                }))}
                value={to}
                onChange={setTo}
            />
            <SelectInput
                label="Show"
                isLabelHidden
                options={RANGE_OPTIONS}
                value={range}
                onChange={setRange}
            />
        </FieldRow>
    );

    return (
        <ReportLayout
            controls={renderControls(periodFields)}
            table={table && isCompact ? moveVarianceColumnsFirst(table) : table}
            loadState={loadState}
            {...layoutProps}
        />
    );
};

export default BudgetVarianceView;
