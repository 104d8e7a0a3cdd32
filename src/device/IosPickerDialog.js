// iOS has a picker view but no picker dialog, so the view sits in the app's own.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import DialogLayout from '../components/ui/DialogLayout';
import { colors } from '../theme/tokens';

const DISPLAYS_BY_MODE = { date: 'inline', time: 'spinner' };

const IosPickerDialog = ({ title, mode, value, onSelect, onClose }) => {
    const [selectedValue, setSelectedValue] = useState(value);
    const confirmSelection = () => {
        onClose();
        onSelect(selectedValue);
    };

    return (
        <DialogLayout
            title={title}
            actions={[
                { label: 'Cancel', variant: 'secondary', onPress: onClose },
                { label: 'Done', onPress: confirmSelection },
            ]}
            onDismiss={onClose}
        >
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
                style={styles.scrollView}
            >
                <DateTimePicker
                    accessibilityLabel={title}
                    mode={mode}
                    display={DISPLAYS_BY_MODE[mode]}
                    value={selectedValue}
                    accentColor={colors.accent}
                    onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
                />
            </ScrollView>
        </DialogLayout>
    );
};

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0 },
    content: { alignItems: 'center' },
});

export default IosPickerDialog;
