// A row of ReportTable. Each figure opens the row's `link`, for the period of its column.
import { formatAmount } from '@firmstead/domain/money';
import { formatCell } from '../../../documents/tableDocument';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import FrozenColumnRow from '../../ui/FrozenColumnRow';
import GridCell from '../../ui/GridCell';

const describeRow = ({ cells: [title, ...values] }, columns) => {
    const figures = values.map((value, index) => {
        const column = columns[index + 1];
        return `${column.title.toLowerCase()} ${formatCell(value) ?? formatAmount(0)}`;
    });
    return figures.length > 0 ? `${title}: ${figures.join(', ')}` : title;
};

const ReportRow = ({ row, columns, density: { variants, indent } }) => {
    const { openRoute } = useRecordNavigation();
    const { kind, link, depth = 0 } = row;

    const [frozenCell, ...cells] = row.cells.map((cell, index) => {
        const { isNumeric, hasTone, period } = columns[index];
        return (
            <GridCell
                text={formatCell(cell)}
                variant={kind ? variants.strong : variants.plain}
                tone={hasTone && row.tone}
                isNumeric={isNumeric}
                onPress={
                    link && cell && (() => openRoute(link.routeName, { ...link.params, ...period }))
                }
                {...(index === 0 && { indent: depth * indent, label: describeRow(row, columns) })}
            />
        );
    });
    return <FrozenColumnRow frozenCell={frozenCell} cells={cells} isMuted={kind === 'total'} />;
};

export default ReportRow;
