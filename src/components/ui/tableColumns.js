// A table column is { title, renderCell, flex?, width?, minWidth?, isNumeric?, sortField? }.
// `renderCell(row)` returns text or an element.

export const getColumnStyle = ({ flex = 1, width, minWidth = 0, isNumeric }) => ({
    ...(width ? { width } : { flex }),
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
    minWidth,
});
