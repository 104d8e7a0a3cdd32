// A field's label above it, and its error or hint below. In a table, `isLabelHidden` omits the label.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

const FieldLayout = ({ label, isLabelHidden, hint, errorMessage, style, children }) => (
    <View style={[styles.field, style]}>
        {!isLabelHidden && (
            <AppText variant="label" aria-hidden>
                {label}
            </AppText>
        )}
        {children}
        {errorMessage && (
            <AppText variant="secondary" tone="danger" role="alert" aria-live="polite">
                {errorMessage}
            </AppText>
        )}
        {hint && !errorMessage && <AppText variant="caption">{hint}</AppText>}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: 5 },
});

export default FieldLayout;
