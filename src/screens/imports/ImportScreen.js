// The one import flow, for the resource in the route's `resourceName`.
import { getImportDefinition } from '@firmstead/domain/imports/importDefinitions';
import ColumnsStep from '../../components/imports/ColumnsStep';
import DoneStep from '../../components/imports/DoneStep';
import FileStep from '../../components/imports/FileStep';
import PreviewStep from '../../components/imports/PreviewStep';
import RepeatStep from '../../components/imports/RepeatStep';
import ScreenLayout from '../../components/ui/ScreenLayout';
import { useImportFlow } from '../../hooks/useImportFlow';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useSession } from '../../hooks/useSession';

const STEPS = {
    file: FileStep,
    repeat: RepeatStep,
    columns: ColumnsStep,
    preview: PreviewStep,
    done: DoneStep,
};

const ImportScreen = ({ route }) => {
    const { resourceName } = route.params;
    const { membership } = useSession();
    const definition = getImportDefinition(resourceName, membership);
    const flow = useImportFlow(resourceName);
    useLeaveConfirmation({
        isDirty: flow.step !== 'done' && Object.keys(flow.chosenColumns).length > 0,
    });

    const Step = STEPS[flow.step];
    return (
        <ScreenLayout
            title={`Import ${definition.nouns[1]}`}
            onBack={flow.step === 'preview' && !flow.isRunning ? flow.showColumns : undefined}
        >
            <Step flow={flow} definition={definition} resourceName={resourceName} />
        </ScreenLayout>
    );
};

export default ImportScreen;
