// A record's detail pane: its header, scrolling `children`, and a `footer`.
// `subtitle` is text or elements; `menuItems` go to OverflowMenu; `onEdit` adds the Edit button.
import { StyleSheet } from 'react-native';

import { getResource } from '@firmstead/domain/resources';
import AppText from '../ui/AppText';
import ScrollContent from '../ui/ScrollContent';
import RecordActions from './RecordActions';
import RecordHeader from './RecordHeader';

const RecordDetailLayout = ({
    resourceName,
    record,
    loadState,
    title,
    subtitle,
    status,
    onEdit,
    menuItems,
    footer,
    children,
}) => (
    <>
        <ScrollContent loadState={loadState}>
            <RecordHeader
                record={record}
                title={title ?? getResource(resourceName).getTitle(record)}
                status={status}
                actions={
                    <RecordActions
                        resourceName={resourceName}
                        record={record}
                        onEdit={onEdit}
                        menuItems={menuItems}
                    />
                }
            >
                {typeof subtitle === 'string' ? (
                    <AppText variant="secondary" style={styles.subtitle}>
                        {subtitle}
                    </AppText>
                ) : (
                    subtitle
                )}
            </RecordHeader>
            {children}
        </ScrollContent>
        {footer}
    </>
);

const styles = StyleSheet.create({
    subtitle: { maxWidth: '100%' },
});

export default RecordDetailLayout;
