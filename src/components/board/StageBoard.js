// The records of `resourceName` that match `query`, in a column for each of `stages`.
//
//   stages       [{ value, label }]
//   getTotal     From useStageTotals. `formatTotal(total)` gives a column's caption.
//   moves        The result of useStageMoves.
//   CardContent  Receives { record }.
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import BoardCard from './BoardCard';
import BoardColumn from './BoardColumn';
import { BOARD_PADDING, COLUMN_GAP } from './boardGeometry';
import DraggedCard from './DraggedCard';
import { useBoardDrag } from './useBoardDrag';

const StageBoard = ({ resourceName, query, stages, getTotal, formatTotal, moves, CardContent }) => {
    const captions = stages.map(({ value }) => formatTotal?.(getTotal(value)) ?? '');
    const { drag, boardRef, handleLayout, handleScroll } = useBoardDrag({
        stages,
        captionLength: Math.max(...captions.map(({ length }) => length)),
        onMove: moves.moveRecord,
    });

    const renderColumn = (stage, columnIndex) => {
        const renderCard = (record) => (
            <BoardCard
                resourceName={resourceName}
                record={record}
                columnIndex={columnIndex}
                drag={drag}
                moves={moves}
                CardContent={CardContent}
            />
        );
        return (
            <BoardColumn
                key={stage.value}
                resourceName={resourceName}
                query={query}
                stage={stage}
                columnIndex={columnIndex}
                count={getTotal(stage.value).count}
                caption={captions[columnIndex]}
                drag={drag}
                renderCard={renderCard}
            />
        );
    };

    return (
        <View ref={boardRef} style={styles.board} onLayout={handleLayout}>
            <Animated.ScrollView
                ref={drag.scrollViewRef}
                horizontal
                alwaysBounceHorizontal={false}
                contentContainerStyle={styles.columns}
                keyboardShouldPersistTaps="handled"
                onScroll={handleScroll}
            >
                {stages.map(renderColumn)}
            </Animated.ScrollView>
            {drag.draggedRecord && (
                <DraggedCard drag={drag}>
                    <CardContent record={drag.draggedRecord} />
                </DraggedCard>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    board: { flex: 1 },
    columns: { gap: COLUMN_GAP, padding: BOARD_PADDING },
});

export default StageBoard;
