// A dialog of `options`, each { value, label, description? }. With `onSearchChange` it has a search box.
import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, panelStyle } from '../../theme/tokens';
import DialogLayout from './DialogLayout';
import EmptyListMessage from './EmptyListMessage';
import ListRow from './ListRow';
import ListSection from './ListSection';
import LoadBoundary from './LoadBoundary';
import RowSeparator from './RowSeparator';
import SearchInput from './SearchInput';
import VectorIcon from './VectorIcon';

const OptionListDialog = ({
    title,
    message,
    options,
    value,
    search,
    onSearchChange,
    loadState = {},
    extraAction,
    onSelect,
    onClose,
}) => {
    const renderOption = (option) => (
        <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            hasChevron={false}
            isSelected={option.value === value}
            trailing={option.value === value && <VectorIcon name="check" color={colors.accent} />}
            onPress={() => {
                onClose();
                onSelect(option.value);
            }}
        />
    );

    const emptyMessage = search ? (
        <EmptyListMessage icon="magnify" message="Nothing matches that search." />
    ) : (
        <EmptyListMessage message="Nothing to choose from yet." />
    );

    return (
        <DialogLayout
            title={title}
            message={message}
            actions={[{ label: 'Cancel', variant: 'secondary', onPress: onClose }, extraAction]}
            onDismiss={onClose}
        >
            {onSearchChange ? (
                <>
                    <SearchInput
                        placeholder="Search"
                        value={search}
                        onChangeText={onSearchChange}
                    />
                    <View style={styles.searchableList}>
                        <LoadBoundary loadState={loadState}>
                            <FlashList
                                data={options}
                                keyExtractor={(option) => String(option.value)}
                                renderItem={({ item }) => renderOption(item)}
                                ItemSeparatorComponent={RowSeparator}
                                ListEmptyComponent={emptyMessage}
                                keyboardShouldPersistTaps="handled"
                                maintainVisibleContentPosition={{ disabled: true }}
                                onEndReached={() => loadState.loadNextPage?.(options.length)}
                            />
                        </LoadBoundary>
                    </View>
                </>
            ) : (
                <ScrollView style={styles.shortList}>
                    <ListSection>
                        {options.length > 0 ? options.map(renderOption) : emptyMessage}
                    </ListSection>
                </ScrollView>
            )}
        </DialogLayout>
    );
};

const styles = StyleSheet.create({
    searchableList: { ...panelStyle, flexShrink: 1, height: 390 },
    shortList: { flexGrow: 0 },
});

export default OptionListDialog;
