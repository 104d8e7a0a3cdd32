// Operates a board in the rendered App.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { calculateBoardGeometry, COLUMN_GAP } from '../../src/components/board/boardGeometry';
import { pressButtons, WINDOW_SIZES } from './testApp';

const findCard = (record) =>
    screen.findByRole('button', { name: new RegExp(record.title ?? record.name) });

/** Drags the card of `record` by `columnOffset` columns, through its gesture handler. */
export const dragCard = async (record, { columnOffset, columnCount, endState = State.END }) => {
    await findCard(record);
    const { columnWidth } = calculateBoardGeometry(WINDOW_SIZES.landscape.width, columnCount);
    const translationX = columnOffset * (columnWidth + COLUMN_GAP);
    await act(async () =>
        fireGestureHandler(getByGestureTestId(`drag-${record.id}`), [
            { state: State.BEGAN, x: 40, translationX: 0 },
            { state: State.ACTIVE, x: 40, translationX: 0 },
            { state: State.ACTIVE, translationX },
            { state: endState, translationX },
        ]),
    );
};

/** Uses the card's "Move to" action, as a screen reader does. */
export const moveCard = async (record, stageLabel) => {
    fireEvent(await findCard(record), 'accessibilityAction', {
        nativeEvent: { actionName: 'move' },
    });
    await pressButtons(stageLabel);
};
