// The member's overview, which search results replace while the search box has text.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import HomeOverview from '../../components/home/HomeOverview';
import SearchResults from '../../components/home/SearchResults';
import { getSearchPlaceholder } from '../../components/home/searchSources';
import BrandMark from '../../components/ui/BrandMark';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SearchInput from '../../components/ui/SearchInput';
import ToolbarButton from '../../components/ui/ToolbarButton';
import { useFontScale } from '../../hooks/useFontScale';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { spacing } from '../../theme/tokens';

const WIDE_SEARCH_WIDTH = 340;

const HomeScreen = ({ navigation }) => {
    const fontScale = useFontScale();
    const { membership, organization } = useSession();
    const { isCompact } = useWindowSizeClass();
    // null while the search is closed, which hides its box on a compact window.
    const [search, setSearch] = useState(null);
    const isSearchOpen = search !== null;
    useHardwareBack(() => setSearch(null), useIsFocused() && isSearchOpen);

    const placeholder = getSearchPlaceholder(membership);
    const searchProps = { placeholder, value: search ?? '', onChangeText: setSearch };
    const searchText = search?.trim();

    const compactActions = (
        <>
            {placeholder && (
                <ToolbarButton
                    icon="magnify"
                    label="Search everything"
                    isSelected={isSearchOpen}
                    onPress={() => setSearch(isSearchOpen ? null : '')}
                />
            )}
            <ToolbarButton
                icon="cog-outline"
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
            />
        </>
    );
    const wideActions = placeholder && (
        <SearchInput {...searchProps} style={{ width: WIDE_SEARCH_WIDTH * fontScale }} />
    );

    return (
        <ScreenLayout
            title={isCompact ? organization.name : 'Home'}
            leading={isCompact && <BrandMark size={32} />}
            actions={isCompact ? compactActions : wideActions}
        >
            {isCompact && isSearchOpen && (
                <SearchInput {...searchProps} autoFocus style={styles.compactSearch} />
            )}
            {searchText ? <SearchResults search={searchText} /> : <HomeOverview />}
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    compactSearch: {
        marginBottom: spacing.xs,
        marginHorizontal: spacing.lg,
        marginTop: spacing.md,
    },
});

export default HomeScreen;
