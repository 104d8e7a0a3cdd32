import { getCycleProgress } from '@firmstead/domain/hr/reviews';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { useFontScale } from '../../hooks/useFontScale';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { formatDate } from '../../utils/dateDisplay';
import RecordDetailLayout from '../records/RecordDetailLayout';
import FooterBar from '../ui/FooterBar';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import MetricPanel from '../ui/MetricPanel';
import CycleProgress from './CycleProgress';

// Fits “Acknowledged”, which cannot wrap.
const MIN_METRIC_WIDTH = 112;

const ReviewCycleDetailPane = ({ record: cycle, loadState, onClose }) => {
    const fontScale = useFontScale();
    const { openRoute, openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('review-cycles.update');
    const deleteItem = useDeleteMenuItem('review-cycles', cycle, onClose, {
        disabledReason: getCycleProgress(cycle).writtenCount > 0 && 'It has submitted reviews',
        dependentsLabel: 'draft reviews',
    });

    const openReviews = (params) => openRoute('Reviews', { cycleId: cycle.id, ...params });
    const addReview = () => openRoute('ReviewForm', { initialValues: { cycleId: cycle.id } });
    const copyItem = {
        label: 'New cycle from this one',
        icon: 'content-copy',
        onPress: () =>
            openRecordForm('review-cycles', { initialValues: { criteria: cycle.criteria } }),
    };
    const metrics = [
        { label: 'To write', value: cycle.draftCount, view: 'to-write' },
        { label: 'Submitted', value: cycle.submittedCount, view: 'submitted' },
        { label: 'Acknowledged', value: cycle.acknowledgedCount, view: 'acknowledged' },
    ].map(({ view, ...metric }) => ({ ...metric, onPress: () => openReviews({ view }) }));

    return (
        <RecordDetailLayout
            resourceName="review-cycles"
            record={cycle}
            loadState={loadState}
            subtitle={cycle.dueDate ? `Due ${formatDate(cycle.dueDate)}` : 'No due date'}
            onEdit={canEdit && (() => openRecordForm('review-cycles', { record: cycle }))}
            menuItems={[canEdit && copyItem, deleteItem]}
            footer={
                <FooterBar
                    hint={
                        cycle.includeActiveEmployees &&
                        'Everyone’s review appears once this cycle has been sent.'
                    }
                    actions={[
                        canEdit && {
                            label: 'Add review',
                            variant: 'secondary',
                            onPress: addReview,
                        },
                        { label: 'Open reviews', onPress: openReviews },
                    ]}
                />
            }
        >
            <CycleProgress cycle={cycle} />
            <MetricPanel metrics={metrics} minColumnWidth={MIN_METRIC_WIDTH * fontScale} />
            <ListSection title="Criteria" footnote="Each is scored from 1 to 5.">
                {cycle.criteria.map((criterion) => (
                    <ListRow key={criterion} title={criterion} />
                ))}
            </ListSection>
        </RecordDetailLayout>
    );
};

export default ReviewCycleDetailPane;
