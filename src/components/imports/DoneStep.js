import { useNavigation } from '@react-navigation/native';

import Banner from '../ui/Banner';
import FooterBar from '../ui/FooterBar';
import ScrollContent from '../ui/ScrollContent';
import { formatRecordCount } from './importFormat';
import MessagesSection from './MessagesSection';

const DoneStep = ({ flow: { analysis, file }, definition }) => {
    const navigation = useNavigation();
    return (
        <>
            <ScrollContent>
                <Banner
                    tone="success"
                    icon="check-circle-outline"
                    title={`${formatRecordCount(analysis.importedCount, definition.nouns)} imported`}
                    message={`from ${file.name}`}
                />
                <MessagesSection
                    title="Good to know"
                    icon="information-outline"
                    messages={analysis.warnings}
                    totalCount={analysis.warningCount}
                />
            </ScrollContent>
            <FooterBar actions={[{ label: 'Done', onPress: () => navigation.goBack() }]} />
        </>
    );
};

export default DoneStep;
