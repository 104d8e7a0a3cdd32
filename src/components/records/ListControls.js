// A list's search box and, with several `views`, the control that switches between them.
import { StyleSheet } from 'react-native';

import SearchInput from '../ui/SearchInput';
import SegmentedControl from '../ui/SegmentedControl';

const SEGMENT_WIDTH = 84;

const ListControls = ({
    searchPlaceholder,
    search,
    onSearchChange,
    views,
    view,
    onViewChange,
    isNarrow,
    children,
}) => (
    <>
        <SearchInput
            placeholder={searchPlaceholder}
            value={search}
            onChangeText={onSearchChange}
            style={!isNarrow && styles.wideSearch}
        />
        {children}
        {views.length > 1 && (
            <SegmentedControl
                options={views}
                value={view}
                onChange={onViewChange}
                style={!isNarrow && { minWidth: views.length * SEGMENT_WIDTH }}
            />
        )}
    </>
);

const styles = StyleSheet.create({
    wideSearch: { flexBasis: 220, flexGrow: 1 },
});

export default ListControls;
