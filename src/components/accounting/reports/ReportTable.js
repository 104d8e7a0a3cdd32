// Shows a table of documents/tableDocument.js, so that a report and its exports always agree.
// Here a row may add `link` ({ routeName, params }) and `tone`; a column `period` and `hasTone`.
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCell } from '../../../documents/tableDocument';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import FrozenColumnList from '../../ui/FrozenColumnList';
import ReportRow from './ReportRow';

const CHARACTER_WIDTH = 8.6;
const TITLE_CHARACTER_WIDTH = 7;
const CELL_PADDING = 28;
const COMPACT_CELL_PADDING = 20;
// A longer table keeps its last row, the result, in view.
const MAX_UNPINNED_ROW_COUNT = 10;

const estimateTextWidth = ({ columns, rows }, columnIndex) =>
    rows.reduce(
        (width, { cells }) =>
            Math.max(width, (formatCell(cells[columnIndex])?.length ?? 0) * CHARACTER_WIDTH),
        columns[columnIndex].title.length * TITLE_CHARACTER_WIDTH,
    );

const ReportTable = ({ table, loadState }) => {
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const padding = useWindowSizeClass().isCompact ? COMPACT_CELL_PADDING : CELL_PADDING;
    const columns = useMemo(
        () =>
            table.columns.map((column, index) => ({
                ...column,
                width: Math.ceil(estimateTextWidth(table, index) * fontScale) + padding,
            })),
        [table, fontScale, padding],
    );
    const { rows } = table;
    const isResultPinned = rows.length > MAX_UNPINNED_ROW_COUNT;
    const renderRow = (row) => <ReportRow row={row} columns={columns} />;

    return (
        <FrozenColumnList
            columns={columns}
            rows={isResultPinned ? rows.slice(0, -1) : rows}
            renderRow={renderRow}
            keyExtractor={(_, index) => String(index)}
            loadState={loadState}
            footer={isResultPinned && renderRow(rows.at(-1))}
        />
    );
};

export default ReportTable;
