// A screen that shows and exports one `table`. Once loaded, it shows `emptyMessage` without a table.
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import ExportMenu from '../../files/ExportMenu';
import ListPane from '../../ui/ListPane';
import LoadBoundary from '../../ui/LoadBoundary';
import ScreenLayout from '../../ui/ScreenLayout';
import ControlStack from './ControlStack';
import ReportTable from './ReportTable';

const ReportLayout = ({ title, actions, controls, table, loadState, emptyMessage }) => {
    const { isCompact } = useWindowSizeClass();
    const toolbarActions = (
        <>
            <ExportMenu
                buildTable={() => table}
                disabledReason={!table && 'Nothing to share yet'}
            />
            {actions}
        </>
    );
    return (
        <ScreenLayout title={title} actions={toolbarActions}>
            <ListPane controls={<ControlStack>{controls}</ControlStack>} isNarrow={isCompact}>
                <LoadBoundary loadState={loadState}>
                    {table ? (
                        <ReportTable key={table.title} table={table} loadState={loadState} />
                    ) : (
                        emptyMessage
                    )}
                </LoadBoundary>
            </ListPane>
        </ScreenLayout>
    );
};

export default ReportLayout;
