// A My work screen that lists the member's own records, and shows the selected one in DetailPane.
import { getResource } from '@firmstead/domain/resources';
import { useRecord } from '../../hooks/useRecord';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import RecordLoader from '../records/RecordLoader';
import ScreenLayout from '../ui/ScreenLayout';
import ScrollContent from '../ui/ScrollContent';

const OwnRecordsLayout = ({ title, employeeId, resourceName, DetailPane, footer, children }) => {
    const { selectedId, canCloseDetail, closeDetail } = useRecordSelection();
    // Refreshing this read on pull also reloads those of `children`.
    const loadState = useRecord('employees', employeeId);

    if (selectedId) {
        return (
            <ScreenLayout
                title={getResource(resourceName).label}
                onBack={canCloseDetail ? closeDetail : undefined}
            >
                <RecordLoader
                    resourceName={resourceName}
                    id={selectedId}
                    DetailPane={DetailPane}
                    onClose={closeDetail}
                />
            </ScreenLayout>
        );
    }
    return (
        <ScreenLayout title={title}>
            <ScrollContent loadState={loadState}>{children}</ScrollContent>
            {footer}
        </ScreenLayout>
    );
};

export default OwnRecordsLayout;
