// A table cell for a person or a company.
import { StyleSheet, View } from 'react-native';

import AppText from '../ui/AppText';
import InitialsAvatar from '../ui/InitialsAvatar';

const NameCell = ({ name, subtitle }) => (
    <>
        <InitialsAvatar name={name} />
        <View style={styles.text}>
            <AppText variant="emphasis" numberOfLines={1}>
                {name}
            </AppText>
            {subtitle ? (
                <AppText variant="secondary" numberOfLines={1}>
                    {subtitle}
                </AppText>
            ) : null}
        </View>
    </>
);

const styles = StyleSheet.create({
    text: { flexShrink: 1 },
});

export default NameCell;
