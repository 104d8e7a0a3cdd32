// Keeps everything in the window clear of the system bars and above the keyboard.
// Android 15 is edge to edge and does not resize the window, so both platforms use padding.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../../theme/tokens';

const WindowFrame = ({ children }) => (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SafeAreaView style={styles.frame}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
    frame: { backgroundColor: colors.surface, flex: 1 },
});

export default WindowFrame;
