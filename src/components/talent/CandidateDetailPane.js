import { getLocalDate } from '@firmstead/domain/timeZones';
import { useAction } from '../../hooks/useAction';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';
import AttachmentTile from '../files/AttachmentTile';
import ContactDetailsSection from '../records/ContactDetailsSection';
import RecordDetailLayout from '../records/RecordDetailLayout';
import RecordLinkRow from '../records/RecordLinkRow';
import FooterBar from '../ui/FooterBar';
import ListSection from '../ui/ListSection';
import RatingInput from './RatingInput';
import RatingStars from './RatingStars';
import { getCandidateStatus } from './recruitingDisplay';
import { useCandidateMoves } from './useCandidateMoves';

const CandidateDetailPane = ({ record: candidate, loadState, onClose }) => {
    const { timeZone } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const { updateRecord } = useRecordWrites('candidates');
    const { runAction, errorMessage } = useAction();
    const canEdit = usePermission('candidates.update');
    const deleteItem = useDeleteMenuItem('candidates', candidate, onClose);
    const moves = useCandidateMoves();

    const saveRating = (rating) => runAction(() => updateRecord(candidate, { rating }));
    const saveResume = (attachmentId) => updateRecord(candidate, { attachmentId });
    const isHirePending = candidate.stage === 'hired' && !candidate.employeeId;
    const footer = (
        <FooterBar
            hint={isHirePending && 'The employee is added once this change has been sent.'}
            errorMessage={moves.errorMessage ?? errorMessage}
            actions={[
                moves.canMove(candidate) && {
                    label: 'Move to',
                    onPress: () => moves.chooseStage(candidate),
                },
            ]}
        />
    );

    return (
        <RecordDetailLayout
            resourceName="candidates"
            record={candidate}
            loadState={loadState}
            subtitle={`Added ${formatDate(getLocalDate(candidate.createdAt, timeZone))}`}
            status={getCandidateStatus(candidate)}
            onEdit={canEdit && (() => openRecordForm('candidates', { record: candidate }))}
            menuItems={[deleteItem]}
            footer={footer}
        >
            {canEdit ? (
                <RatingInput rating={candidate.rating} onChange={saveRating} />
            ) : (
                <RatingStars rating={candidate.rating} />
            )}
            <ListSection>
                <RecordLinkRow
                    resourceName="openings"
                    id={candidate.openingId}
                    fallbackTitle={candidate.openingTitle}
                    icon="briefcase-outline"
                    subtitle="Opening"
                />
                {candidate.employeeId && (
                    <RecordLinkRow
                        resourceName="employees"
                        id={candidate.employeeId}
                        fallbackTitle={candidate.name}
                        icon="badge-account-outline"
                        subtitle="Employee record"
                    />
                )}
            </ListSection>
            <ContactDetailsSection person={candidate} />
            <AttachmentTile
                label="Résumé"
                ownerResource="candidates"
                attachmentId={candidate.attachmentId}
                onChange={canEdit && saveResume}
            />
        </RecordDetailLayout>
    );
};

export default CandidateDetailPane;
