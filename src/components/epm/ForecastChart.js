// Draws forecast `rows`, with x as the row's index. A touch or a drag reports the nearest index.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Curve, VictoryAxis, VictoryChart, VictoryLine, VictoryScatter } from 'victory-native';

import { MINOR_UNITS_PER_UNIT } from '@firmstead/domain/money';
import { colors, fonts } from '../../theme/tokens';
import { formatNumber } from '../../utils/numberFormat';
import { ChartLabel, ChartLine, ChartPath, ChartPoint } from './chartPrimitives';
import { formatMonth } from './forecastRows';
import { FORECAST_SERIES } from './forecastSeries';

export const CHART_HEIGHT = 280;

const PADDING = { top: 10, right: 4, bottom: 28, left: 48 };
const MIN_MONTH_LABEL_WIDTH = 36;
const AMOUNT_DOMAIN_SCALE = 1.1;
const LABEL_STYLE = {
    fill: colors.captionText,
    fontFamily: fonts.regular,
    fontSize: 12,
    padding: 8,
};
const MONTH_AXIS_STYLE = { axis: { stroke: 'none' }, tickLabels: LABEL_STYLE };
const AMOUNT_AXIS_STYLE = { ...MONTH_AXIS_STYLE, grid: { stroke: colors.divider } };

const AXIS_PROPS = {
    crossAxis: false,
    axisComponent: <ChartLine />,
    gridComponent: <ChartLine />,
    tickComponent: <ChartLine />,
    tickLabelComponent: <ChartLabel />,
};

// Hermes on iOS has no compact notation in Intl.NumberFormat.
const MAGNITUDES = [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
];

const formatAxisAmount = (amount) => {
    const units = amount / MINOR_UNITS_PER_UNIT;
    const { size = 1, suffix = '' } =
        MAGNITUDES.find((magnitude) => Math.abs(units) >= magnitude.size) ?? {};
    return `${formatNumber(units / size)}${suffix}`;
};

/** A null `y` leaves a gap. The forecast line starts at the last actual. */
const buildPoints = (rows, field, lastActualIndex) =>
    rows.map((row, index) => {
        const isForecastStart = field === 'forecast' && index === lastActualIndex;
        return { x: index, y: (isForecastStart ? row.actual : row[field]) ?? null };
    });

/** Includes zero, and is never empty. */
const getAmountDomain = (rows) => {
    const amounts = rows.flatMap((row) => FORECAST_SERIES.map(({ field }) => row[field] ?? 0));
    const bounds = [Math.min(0, ...amounts), Math.max(MINOR_UNITS_PER_UNIT, ...amounts)];
    return bounds.map((bound) => bound * AMOUNT_DOMAIN_SCALE);
};

// Memoized, so that a drag moves the cursor without redrawing the SVG.
const Plot = memo(({ rows, width, actualCount, monthWidth }) => {
    const labelInterval = Math.ceil(MIN_MONTH_LABEL_WIDTH / monthWidth);
    return (
        <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
            <VictoryChart
                standalone={false}
                width={width}
                height={CHART_HEIGHT}
                padding={PADDING}
                domain={{ x: [-0.5, rows.length - 0.5], y: getAmountDomain(rows) }}
            >
                <VictoryAxis
                    dependentAxis
                    {...AXIS_PROPS}
                    offsetX={PADDING.left}
                    tickFormat={formatAxisAmount}
                    style={AMOUNT_AXIS_STYLE}
                />
                <VictoryAxis
                    {...AXIS_PROPS}
                    offsetY={PADDING.bottom}
                    tickValues={[...rows.keys()].filter((index) => index % labelInterval === 0)}
                    tickFormat={(index) => formatMonth(rows[index].month, 'MMM')}
                    style={MONTH_AXIS_STYLE}
                />
                {[...FORECAST_SERIES].reverse().map(({ field, line }) => (
                    <VictoryLine
                        key={field}
                        data={buildPoints(rows, field, actualCount - 1)}
                        dataComponent={<Curve pathComponent={<ChartPath />} />}
                        groupComponent={<G />}
                        style={{ data: line }}
                    />
                ))}
                <VictoryScatter
                    data={buildPoints(rows.slice(0, actualCount), 'actual')}
                    dataComponent={<ChartPoint />}
                    size={3.5}
                    style={{ data: { fill: colors.accent } }}
                />
            </VictoryChart>
        </Svg>
    );
});

const ForecastChart = ({ rows, width, selectedIndex, onSelectIndex }) => {
    const monthWidth = (width - PADDING.left - PADDING.right) / rows.length;
    const actualCount = rows.filter((row) => 'actual' in row).length;
    const getOffset = (monthCount) => PADDING.left + monthCount * monthWidth;

    const selectTouchedMonth = ({ nativeEvent }) => {
        const index = Math.floor((nativeEvent.locationX - PADDING.left) / monthWidth);
        onSelectIndex(Math.min(Math.max(index, 0), rows.length - 1));
    };

    return (
        <>
            <View style={[styles.forecastPeriod, { left: getOffset(actualCount) }]} />
            <View style={[styles.cursor, { left: getOffset(selectedIndex + 0.5) }]} />
            <Plot rows={rows} width={width} actualCount={actualCount} monthWidth={monthWidth} />
            <View
                accessible
                role="img"
                aria-label="Chart of the tables below"
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderGrant={selectTouchedMonth}
                onResponderMove={selectTouchedMonth}
            />
        </>
    );
};

const plotBand = { bottom: PADDING.bottom, position: 'absolute', top: PADDING.top };

const styles = StyleSheet.create({
    forecastPeriod: { ...plotBand, backgroundColor: colors.mutedSurface, right: PADDING.right },
    cursor: { ...plotBand, backgroundColor: colors.faintIcon, width: 1 },
});

export default ForecastChart;
