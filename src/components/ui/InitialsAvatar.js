import { StyleSheet, View } from 'react-native';

import { avatarColors } from '../../theme/tokens';
import AppText from './AppText';

const getInitials = (name) =>
    name
        .trim()
        .split(/\s+/, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();

const getAvatarColors = (name) => {
    const hash = [...name].reduce(
        (sum, character) => (sum * 31 + character.codePointAt(0)) % 997,
        0,
    );
    return avatarColors[hash % avatarColors.length];
};

const InitialsAvatar = ({ name }) => {
    const { text, tint } = getAvatarColors(name);
    return (
        <View aria-hidden style={[styles.avatar, { backgroundColor: tint }]}>
            <AppText variant="label" allowFontScaling={false} style={{ color: text }}>
                {getInitials(name)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    avatar: {
        alignItems: 'center',
        borderRadius: 18,
        height: 36,
        justifyContent: 'center',
        width: 36,
    },
});

export default InitialsAvatar;
