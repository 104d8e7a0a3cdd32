// A titled white group of rows. For a bounded number of rows; long lists use VirtualList.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { panelStyle, spacing } from '../../theme/tokens';
import AppText from './AppText';
import RowSeparator from './RowSeparator';
import TextLink from './TextLink';

const ListSection = ({ title, actionLabel, onAction, footnote, children }) => (
    <View style={styles.section}>
        {title && (
            <View style={styles.header}>
                <AppText variant="label" role="heading">
                    {title}
                </AppText>
                {onAction && <TextLink label={actionLabel} onPress={onAction} />}
            </View>
        )}
        <View style={panelStyle}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <RowSeparator />}
                    {child}
                </Fragment>
            ))}
        </View>
        {footnote && (
            <AppText variant="caption" style={styles.footnote}>
                {footnote}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    section: { gap: 6 },
    header: {
        flexDirection: 'row',
        gap: spacing.md,
        justifyContent: 'space-between',
        paddingHorizontal: spacing.xs,
        paddingTop: spacing.xs,
    },
    footnote: { paddingHorizontal: spacing.xs },
});

export default ListSection;
