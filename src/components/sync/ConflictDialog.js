// Shows both values of each field that someone else also changed, and saves the user's choices.
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useSyncActions } from '../../hooks/useSyncStatus';
import { RequestError } from '../../services/RequestError';
import { colors, spacing } from '../../theme/tokens';
import { getFieldLabel } from '../../utils/fieldDisplay';
import DialogLayout from '../ui/DialogLayout';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import VectorIcon from '../ui/VectorIcon';

const ConflictDialog = ({ write: initialWrite, onResolved, onClose }) => {
    const [write, setWrite] = useState(initialWrite);
    const [choices, setChoices] = useState({});
    const formatValue = useFieldFormatter();
    const { resolveConflict } = useSyncActions();
    const { runAction, isRunning, errorMessage } = useAction();

    const fieldNames = Object.keys(write.error.fieldErrors);
    const getChoice = (fieldName) => choices[fieldName] ?? 'Yours';

    const saveChoices = async () => {
        const result = await resolveConflict(
            write,
            fieldNames.filter((name) => getChoice(name) === 'Yours'),
        );
        if (result.failedWrite?.error.currentRecord) {
            setWrite(result.failedWrite);
        }
        if (result.failedWrite) {
            throw new RequestError(result.failedWrite.error);
        }
        onClose();
        await onResolved?.(result);
    };

    const renderChoice = (fieldName, choice, values) => {
        const isSelected = getChoice(fieldName) === choice;
        return (
            <ListRow
                role="radio"
                title={choice}
                subtitle={formatValue(fieldName, values[fieldName])}
                leading={
                    <VectorIcon
                        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                        color={colors.accent}
                    />
                }
                hasChevron={false}
                isSelected={isSelected}
                onPress={() => setChoices({ ...choices, [fieldName]: choice })}
            />
        );
    };

    return (
        <DialogLayout
            title="Someone else changed this too"
            message="Choose what to keep."
            errorMessage={errorMessage}
            actions={[
                { label: 'Decide later', variant: 'secondary', onPress: onClose },
                {
                    label: 'Keep selected',
                    isBusy: isRunning,
                    onPress: () => runAction(saveChoices),
                },
            ]}
            onDismiss={onClose}
        >
            <ScrollView style={styles.scrollView} contentContainerStyle={styles.fields}>
                {fieldNames.map((fieldName) => (
                    <ListSection key={fieldName} title={getFieldLabel(fieldName)}>
                        {renderChoice(fieldName, 'Yours', write.body)}
                        {renderChoice(fieldName, 'Theirs', write.error.currentRecord)}
                    </ListSection>
                ))}
            </ScrollView>
        </DialogLayout>
    );
};

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0 },
    fields: { gap: spacing.lg },
});

export default ConflictDialog;
