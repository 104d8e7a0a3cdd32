// Chooses the report, its period and, for profit and loss, the columns to compare.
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
    const { isCompact } = useWindowSizeClass();
    const selectorProps = { options: REPORTS, value: report.value, onChange: onReportChange };
    return (
        <>
            {isCompact ? (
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
