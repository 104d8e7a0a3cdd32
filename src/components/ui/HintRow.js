// The one-line message of an empty ListSection that shares its screen with other sections.
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import RowContainer from './RowContainer';

const HintRow = ({ text }) => (
    <RowContainer>
        <AppText tone="neutral" style={styles.text}>
            {text}
        </AppText>
    </RowContainer>
);

const styles = StyleSheet.create({
    text: { flex: 1 },
});

export default HintRow;
