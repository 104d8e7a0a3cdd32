// One step of an import: its position, scrolling `children` and footer `actions`.
// While the file is being sent, progress replaces the children.
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../ui/AppText';
import FooterBar from '../ui/FooterBar';
import ScrollContent from '../ui/ScrollContent';
import ImportProgress from './ImportProgress';

const STEP_COUNT = 3;

const ImportStepLayout = ({ flow, stepNumber, title, hint, actions, children }) => {
    const isOffline = useIsOffline();
    if (flow.upload) {
        return <ImportProgress {...flow.upload} />;
    }
    const footerActions = actions.map(({ isOnlineOnly, ...action }) => ({
        ...action,
        isDisabled: action.isDisabled || flow.isRunning || (isOnlineOnly && isOffline),
    }));
    return (
        <>
            <ScrollContent>
                <View style={styles.heading}>
                    <AppText variant="secondary">
                        {joinDetails([`Step ${stepNumber} of ${STEP_COUNT}`, flow.file?.name])}
                    </AppText>
                    <AppText variant="display" role="heading">
                        {title}
                    </AppText>
                </View>
                {children}
            </ScrollContent>
            <FooterBar
                hint={isOffline ? 'Importing needs a connection.' : hint}
                errorMessage={flow.errorMessage}
                actions={footerActions}
            />
        </>
    );
};

const styles = StyleSheet.create({
    heading: { gap: spacing.xs },
});

export default ImportStepLayout;
