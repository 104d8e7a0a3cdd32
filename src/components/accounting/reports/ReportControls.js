// Chooses the report, its period and, for profit and loss, the columns to compare.
import { useFontScale } from '../../../hooks/useFontScale';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import SegmentedControl from '../../ui/SegmentedControl';
import SelectInput from '../../ui/SelectInput';
import PeriodControls from './PeriodControls';
import { REPORTS } from './reportCatalog';

const COMPARISON_OPTIONS = [
    { value: '', label: 'Total only' },
    { value: 'months', label: 'By month' },
    { value: 'previous-year', label: 'Previous year' },
];

const ReportControls = ({
    report,
    period,
    comparison,
    onReportChange,
    onPeriodChange,
    onComparisonChange,
}) => {
    const { isCompact, isMedium } = useWindowSizeClass();
    const fontScale = useFontScale();
    // On a medium window, the reports' names fit side by side only at the default text size.
    const isSelectorCollapsed = isCompact || (isMedium && fontScale > 1);
    const selectorProps = { options: REPORTS, value: report.value, onChange: onReportChange };
    return (
        <>
            {isSelectorCollapsed ? (
                <SelectInput label="Report" isLabelHidden {...selectorProps} />
            ) : (
                <SegmentedControl {...selectorProps} />
            )}
            <PeriodControls
                period={period}
                isEndDateOnly={report.isEndDateOnly}
                onChange={onPeriodChange}
            >
                {report.hasComparison && (
                    <SelectInput
                        label="Compare"
                        isLabelHidden={isCompact}
                        options={COMPARISON_OPTIONS}
                        value={comparison}
                        onChange={onComparisonChange}
                    />
                )}
            </PeriodControls>
        </>
    );
};

export default ReportControls;
