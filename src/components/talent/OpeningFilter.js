// Sets the route's `openingId` param, which limits the candidates shown.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useOpenDialog } from '../../context/DialogContext';
import { useReferencedRecord } from '../../hooks/useRecord';
import RecordSelectDialog from '../records/RecordSelectDialog';
import PickerButton from '../ui/PickerButton';

const OpeningFilter = ({ openingId }) => {
    const navigation = useNavigation();
    const openDialog = useOpenDialog();
    const opening = useReferencedRecord('openings', openingId);
    const selectOpening = (id) => navigation.setParams({ openingId: id });

    return (
        <PickerButton
            label="Filter by opening"
            isLabelHidden
            placeholder="All openings"
            text={opening?.title}
            style={styles.filter}
            onPress={() =>
                openDialog(RecordSelectDialog, {
                    title: 'Opening',
                    resourceName: 'openings',
                    value: openingId,
                    onSelect: selectOpening,
                })
            }
            onClear={() => selectOpening(undefined)}
        />
    );
};

const styles = StyleSheet.create({
    filter: { maxWidth: '100%', minWidth: 170 },
});

export default OpeningFilter;
