// A row of a FrozenColumnList: `frozenCell` stays at the left edge while `cells` scroll under it.
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FrozenColumnContext } from '../../context/FrozenColumnContext';
import { colors } from '../../theme/tokens';

const FrozenColumnRow = ({ frozenCell, cells = [], isMuted }) => {
    const { scrollX, frozenWidth, scrollingColumns, isScrollable, scrollToColumn } =
        useContext(FrozenColumnContext);
    const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.value }] }));
    const fillStyle = isMuted ? styles.mutedFill : styles.fill;

    return (
        <View style={[styles.row, fillStyle]}>
            <Animated.View
                style={[
                    styles.frozenCell,
                    isScrollable && styles.frozenEdge,
                    fillStyle,
                    { width: frozenWidth },
                    scrollStyle,
                ]}
            >
                {frozenCell}
            </Animated.View>
            {cells.map((cell, index) => (
                <View
                    key={index}
                    style={{ width: scrollingColumns[index].width }}
                    onFocus={() => scrollToColumn(index)}
                >
                    {cell}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    frozenCell: { zIndex: 1 },
    frozenEdge: { borderRightColor: colors.divider, borderRightWidth: 1 },
    fill: { backgroundColor: colors.surface },
    mutedFill: { backgroundColor: colors.mutedSurface },
});

export default FrozenColumnRow;
