import { useFormField } from '../../hooks/useFormField';
import { usePhoneCheck } from '../../hooks/usePhoneCheck';
import AttachmentField from '../files/AttachmentField';
import RecordFormDialog from '../records/RecordFormDialog';
import RecordSelectField from '../records/RecordSelectField';
import EmailInputField from '../ui/EmailInputField';
import FieldRow from '../ui/FieldRow';
import TextInputField from '../ui/TextInputField';
import RatingInput from './RatingInput';

const EMPTY_VALUES = {
    name: '',
    openingId: null,
    phone: '',
    email: '',
    rating: null,
    attachmentId: null,
};
const OPEN_OPENINGS = { status: ['open'] };

const RatingField = () => {
    const { value, setValue } = useFormField('rating');
    return <RatingInput rating={value} onChange={setValue} />;
};

const CandidateFormDialog = (props) => {
    const findViolation = usePhoneCheck();
    return (
        <RecordFormDialog
            resourceName="candidates"
            emptyValues={EMPTY_VALUES}
            findViolation={findViolation}
            {...props}
        >
            <FieldRow minFieldWidth={180}>
                <TextInputField name="name" label="Name" autoCapitalize="words" />
                <RecordSelectField
                    name="openingId"
                    label="Opening"
                    resourceName="openings"
                    query={OPEN_OPENINGS}
                    addLabel="Add opening"
                />
            </FieldRow>
            <FieldRow minFieldWidth={180}>
                <TextInputField name="phone" label="Phone" keyboardType="phone-pad" />
                <EmailInputField />
            </FieldRow>
            <RatingField />
            <AttachmentField name="attachmentId" label="Résumé" ownerResource="candidates" />
        </RecordFormDialog>
    );
};

export default CandidateFormDialog;
