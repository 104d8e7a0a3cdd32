// The forecast chart, between its legend and the amounts of the touched month.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatAmount } from '@firmstead/domain/money';
import { panelStyle, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../ui/AppText';
import ForecastChart, { CHART_HEIGHT } from './ForecastChart';
import { formatMonth } from './forecastRows';
import { FORECAST_SERIES } from './forecastSeries';

const SWATCH_WIDTH = 16;

const describeAmounts = (row) =>
    joinDetails(
        FORECAST_SERIES.filter(({ field }) => field in row).map(
            ({ field, label }) => `${label} ${formatAmount(row[field])}`,
        ),
    );

const ForecastChartPanel = ({ title, rows }) => {
    const [width, setWidth] = useState(0);
    const [touchedMonth, setTouchedMonth] = useState(null);
    const selectedRow =
        rows.find(({ month }) => month === touchedMonth) ?? rows.find((row) => 'forecast' in row);

    return (
        <View style={styles.panel}>
            <View style={styles.line}>
                <AppText variant="strong" role="heading" style={styles.title}>
                    {title}
                </AppText>
                <View style={styles.line}>
                    {FORECAST_SERIES.map(({ label, line }) => (
                        <View key={label} style={styles.legendItem}>
                            <Svg width={SWATCH_WIDTH} height={4}>
                                <Line x1={0} x2={SWATCH_WIDTH} y1={2} y2={2} {...line} />
                            </Svg>
                            <AppText variant="secondary">{label}</AppText>
                        </View>
                    ))}
                </View>
            </View>
            <View
                style={styles.chart}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                testID="forecast-chart"
            >
                {width > 0 && (
                    <ForecastChart
                        rows={rows}
                        width={width}
                        selectedIndex={rows.indexOf(selectedRow)}
                        onSelectIndex={(index) => setTouchedMonth(rows[index].month)}
                    />
                )}
            </View>
            <View style={styles.line}>
                <AppText variant="label">{formatMonth(selectedRow.month, 'MMM yyyy')}</AppText>
                <AppText variant="secondary" isNumeric>
                    {describeAmounts(selectedRow)}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    panel: { ...panelStyle, gap: spacing.sm, padding: spacing.lg },
    line: {
        alignItems: 'center',
        columnGap: spacing.lg,
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.xs,
    },
    title: { flexGrow: 1, flexShrink: 1 },
    legendItem: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
    chart: { height: CHART_HEIGHT },
});

export default ForecastChartPanel;
