// Shows a table of documents/tableDocument.js, so that a report and its exports always agree.
// Here a row may add `link` ({ routeName, params }) and `tone`; a column `period` and `hasTone`.
import isEqual from 'fast-deep-equal';
import { memo, useMemo } from 'react';

import { formatCell } from '../../../documents/tableDocument';
import { useFontScale } from '../../../hooks/useFontScale';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import FrozenColumnList from '../../ui/FrozenColumnList';
import ReportRow from './ReportRow';

const REGULAR_DENSITY = {
    variants: { plain: 'body', strong: 'strong' },
    characterWidth: 8.6,
    padding: 28,
    indent: 12,
};
const COMPACT_DENSITY = {
    variants: { plain: 'secondary', strong: 'label' },
    characterWidth: 7.5,
    padding: 20,
    indent: 6,
};
const TITLE_CHARACTER_WIDTH = 7;
// A longer table keeps its last row, the result, in view.
const MAX_UNPINNED_ROW_COUNT = 10;

const estimateTextWidth = ({ columns, rows }, columnIndex, { characterWidth }) =>
    rows.reduce(
        (width, { cells }) =>
            Math.max(width, (formatCell(cells[columnIndex])?.length ?? 0) * characterWidth),
        columns[columnIndex].title.length * TITLE_CHARACTER_WIDTH,
    );

// A table with more columns than the window has room for uses the smaller text.
const selectDensity = ({ isCompact, isExpanded }, columnCount) => {
    const maxRegularColumnCount = isExpanded ? 6 : 4;
    return isCompact || columnCount > maxRegularColumnCount ? COMPACT_DENSITY : REGULAR_DENSITY;
};

const ReportTable = ({ table, loadState }) => {
    const fontScale = useFontScale();
    const density = selectDensity(useWindowSizeClass(), table.columns.length);
    const columns = useMemo(
        () =>
            table.columns.map((column, index) => ({
                ...column,
                width:
                    Math.ceil(estimateTextWidth(table, index, density) * fontScale) +
                    density.padding,
            })),
        [table, fontScale, density],
    );
    const { rows } = table;
    const isResultPinned = rows.length > MAX_UNPINNED_ROW_COUNT;
    const renderReportRow = (row) => <ReportRow row={row} columns={columns} density={density} />;

    return (
        <FrozenColumnList
            columns={columns}
            rows={isResultPinned ? rows.slice(0, -1) : rows}
            renderRow={renderReportRow}
            keyExtractor={(_, index) => String(index)}
            loadState={loadState}
            footer={isResultPinned && renderReportRow(rows.at(-1))}
        />
    );
};

// A reload or a confirmed write usually rebuilds an equal table, whose cells need no re-render.
const arePropsEqual = (previous, next) =>
    previous.loadState.isRefreshing === next.loadState.isRefreshing &&
    isEqual(previous.table, next.table);

export default memo(ReportTable, arePropsEqual);
