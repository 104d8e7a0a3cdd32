import { formatCount } from '@firmstead/domain/text';
import RecordBrowser from '../../components/records/RecordBrowser';
import OpeningDetailPane from '../../components/talent/OpeningDetailPane';
import {
    CANDIDATE_STAGE_OPTIONS,
    OPENING_STATUS_OPTIONS,
} from '../../components/talent/recruitingDisplay';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatNumber } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

const VIEWS = OPENING_STATUS_OPTIONS.map(({ value, label }) => ({
    value,
    label,
    query: { status: [value] },
}));

const TITLE_COLUMN = {
    title: 'Job title',
    flex: 1.5,
    sortField: 'title',
    renderCell: ({ title }) => title,
};
const DEPARTMENT_COLUMN = { title: 'Department', renderCell: ({ department }) => department };
// Fits a stage's one-word title at MAX_FONT_SCALE.
const STAGE_CHARACTER_WIDTH = 9;
const STAGE_COLUMNS = CANDIDATE_STAGE_OPTIONS.map(({ value, label }) => ({
    title: label,
    width: label.length * STAGE_CHARACTER_WIDTH,
    isNumeric: true,
    renderCell: ({ candidateCounts }) => formatNumber(candidateCounts[value] ?? 0),
}));

const getRowProps = ({ title, department, candidateCounts }) => {
    const candidateCount = Object.values(candidateCounts).reduce((sum, count) => sum + count, 0);
    return {
        title,
        subtitle: joinDetails([department, formatCount(candidateCount, 'candidate')]),
    };
};

const OpeningListScreen = () => {
    const { isExpanded } = useWindowSizeClass();
    return (
        <RecordBrowser
            resourceName="openings"
            title="Openings"
            addLabel="Add opening"
            emptyHint="Add a job you’re hiring for."
            views={VIEWS}
            columns={[TITLE_COLUMN, ...(isExpanded ? [DEPARTMENT_COLUMN] : []), ...STAGE_COLUMNS]}
            getRowProps={getRowProps}
            DetailPane={OpeningDetailPane}
        />
    );
};

export default OpeningListScreen;
