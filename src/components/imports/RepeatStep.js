// Shown first when the chosen file has been imported before.
import { useSession } from '../../hooks/useSession';
import { formatPastInstant } from '../../utils/dateDisplay';
import Banner from '../ui/Banner';
import { formatRecordCount } from './importFormat';
import ImportStepLayout from './ImportStepLayout';

const RepeatStep = ({ flow, definition }) => {
    const session = useSession();
    const { fileName, importedCount, createdAt } = flow.analysis.previousImport;
    const actions = [
        { label: 'Use it again', variant: 'secondary', onPress: flow.confirmRepeat },
        { label: 'Change file', isOnlineOnly: true, onPress: flow.pickFile },
    ];
    return (
        <ImportStepLayout
            flow={flow}
            stepNumber={1}
            title="This file was already imported"
            actions={actions}
        >
            <Banner
                tone="warning"
                message={`${formatRecordCount(importedCount, definition.nouns)} came from ${fileName} ${formatPastInstant(createdAt, session)}. Importing it again can add them twice.`}
            />
        </ImportStepLayout>
    );
};

export default RepeatStep;
