// Actuals, budget and a straight-line forecast of one account group, as a chart and as tables.
import { useMemo, useState } from 'react';

import {
    DEFAULT_FORECAST_MONTH_COUNT,
    MAX_FORECAST_MONTH_COUNT,
    MAX_HISTORY_MONTH_COUNT,
    MIN_POSTED_MONTH_COUNT,
} from '@firmstead/domain/epm/forecast';
import ForecastChartPanel from '../../components/epm/ForecastChartPanel';
import ForecastControls, { ACCOUNT_TYPE_GROUPS } from '../../components/epm/ForecastControls';
import { buildForecastRows, buildForecastTable } from '../../components/epm/forecastRows';
import ForecastTable from '../../components/epm/ForecastTable';
import ExportMenu from '../../components/files/ExportMenu';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { useSession } from '../../hooks/useSession';

const ForecastResult = ({ data, rows, groupName }) => {
    const { currency } = useSession().organization;
    return (
        <>
            {data.hasEnoughHistory ? (
                <>
                    <ForecastChartPanel title={`${groupName} by month, ${currency}`} rows={rows} />
                    <AppText variant="caption">
                        A straight-line trend through the last {data.actuals.length} full months.
                        Touch the chart to see a month’s amounts.
                    </AppText>
                    <ForecastTable title="Forecast" field="forecast" rows={rows} />
                </>
            ) : (
                <Banner
                    tone="info"
                    icon="chart-line"
                    title="Not enough history"
                    message={`A forecast needs postings in ${MIN_POSTED_MONTH_COUNT} of the last ${MAX_HISTORY_MONTH_COUNT} full months, and this account group has ${data.postedMonthCount || 'none'}. The current month counts once it ends; opening balances don’t count.`}
                />
            )}
            {data.actuals.length > 0 && <ForecastTable title="Actual" field="actual" rows={rows} />}
        </>
    );
};

const ForecastScreen = () => {
    const [group, setGroup] = useState(ACCOUNT_TYPE_GROUPS[0]);
    const [monthCount, setMonthCount] = useState(DEFAULT_FORECAST_MONTH_COUNT);
    // The longest forecast contains every shorter one, so changing monthCount also works offline.
    const { data, ...loadState } = useComputedResponse('/forecast', {
        ...group.query,
        months: MAX_FORECAST_MONTH_COUNT,
    });
    const rows = useMemo(
        () =>
            data
                ? buildForecastRows({ ...data, forecast: data.forecast.slice(0, monthCount) })
                : [],
        [data, monthCount],
    );

    return (
        <ScreenLayout
            title="Forecast"
            actions={
                <ExportMenu
                    buildTable={() => buildForecastTable(rows, group.label)}
                    disabledReason={rows.length === 0 && 'Nothing to share yet'}
                />
            }
        >
            <ScrollContent loadState={loadState}>
                <ForecastControls
                    group={group}
                    onGroupChange={setGroup}
                    monthCount={monthCount}
                    onMonthCountChange={setMonthCount}
                />
                <LoadBoundary loadState={loadState}>
                    <ForecastResult data={data} rows={rows} groupName={group.label} />
                </LoadBoundary>
            </ScrollContent>
        </ScreenLayout>
    );
};

export default ForecastScreen;
