import { calculateBoardGeometry, calculateEdgeScrollX, findColumnIndex } from './boardGeometry';

const PHONE_GEOMETRY = calculateBoardGeometry(390, 5);

test('six columns fit beside the sidebar of a landscape tablet', () => {
    expect(calculateBoardGeometry(948, 6).maxScrollX).toBe(0);
});

test.each([
    [-50, 0],
    [260, 0],
    [262, 1],
    [5000, 4],
])('the column nearest to contentX %d has index %d', (contentX, expectedIndex) => {
    expect(findColumnIndex(PHONE_GEOMETRY, contentX)).toBe(expectedIndex);
});

test.each([
    ['stays away from the edges', { scrollX: 100, pointerX: 200 }, 100],
    ['decreases at the left edge', { scrollX: 100, pointerX: 0 }, 92],
    ['increases at the right edge', { scrollX: 100, pointerX: 390 }, 108],
    ['stops at maxScrollX', { scrollX: 880, pointerX: 390 }, 882],
])('scrollX %s', (_description, position, expectedScrollX) => {
    expect(calculateEdgeScrollX(PHONE_GEOMETRY, { ...position, elapsedMs: 10 })).toBe(
        expectedScrollX,
    );
});

test('the board scrolls when a column total is too long for a fitted column', () => {
    const { maxScrollX } = calculateBoardGeometry(948, 5, 'IDR 98,765,432,109.55'.length);

    expect(maxScrollX).toBeGreaterThan(0);
});

test('the board scrolls when enlarged text is too wide for a fitted column', () => {
    const { maxScrollX } = calculateBoardGeometry(948, 5, 'BDT 123,456,789'.length, 1.3);

    expect(maxScrollX).toBeGreaterThan(0);
});
