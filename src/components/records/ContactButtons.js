// Buttons that open the device's phone and mail apps for `person`: { name, phone, email }.
import { Linking, StyleSheet, View } from 'react-native';

import { formatPhone } from '@firmstead/domain/phones';
import { useOpenDialog } from '../../context/DialogContext';
import { colors } from '../../theme/tokens';
import AppText from '../ui/AppText';
import DialogLayout from '../ui/DialogLayout';
import ToolbarButton from '../ui/ToolbarButton';

const MissingAppDialog = ({ title, address, onClose }) => (
    <DialogLayout
        title={title}
        actions={[{ label: 'Close', onPress: onClose }]}
        onDismiss={onClose}
    >
        <AppText selectable>{address}</AppText>
    </DialogLayout>
);

const ContactButtons = ({ person: { name, phone, email } }) => {
    const openDialog = useOpenDialog();
    // Many tablets have no phone app, and openURL then rejects.
    const openUrl = (url, failureProps) =>
        Linking.openURL(url).catch(() => openDialog(MissingAppDialog, failureProps));

    const startCall = () =>
        openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`, {
            title: 'This device can’t make calls',
            address: formatPhone(phone),
        });
    const composeEmail = () =>
        openUrl(`mailto:${email}`, { title: 'This device has no mail app', address: email });

    return (
        <View style={styles.buttons}>
            {phone && (
                <ToolbarButton
                    icon="phone-outline"
                    label={`Call ${name}`}
                    color={colors.accent}
                    onPress={startCall}
                />
            )}
            {email && (
                <ToolbarButton
                    icon="email-outline"
                    label={`E-mail ${name}`}
                    color={colors.accent}
                    onPress={composeEmail}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row' },
});

export default ContactButtons;
