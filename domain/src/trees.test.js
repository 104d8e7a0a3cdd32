import { MAX_TREE_DEPTH } from './limits.js';
import { assertValidParent, flattenSubtree, flattenTree } from './trees.js';

const RECORDS = [
    { id: 'leaf', parentId: 'branch' },
    { id: 'root', parentId: null },
    { id: 'orphan', parentId: 'missing' },
    { id: 'branch', parentId: 'root' },
];

const listDepths = (records) => records.map(({ id, depth }) => [id, depth]);

test('flattenTree orders records depth first, with an orphan as a root', () => {
    expect(listDepths(flattenTree(RECORDS))).toEqual([
        ['root', 0],
        ['branch', 1],
        ['leaf', 2],
        ['orphan', 0],
    ]);
});

test('flattenSubtree counts depth from rootId', () => {
    expect(listDepths(flattenSubtree(RECORDS, 'branch'))).toEqual([
        ['branch', 0],
        ['leaf', 1],
    ]);
});

test.each(['root', 'leaf'])('assertValidParent rejects parentId %s for the root', (parentId) => {
    expect(() => assertValidParent({ id: 'root', parentId }, RECORDS)).toThrow('or its descendant');
});

test('assertValidParent counts the descendants of a moved record toward MAX_TREE_DEPTH', () => {
    const chain = Array.from({ length: MAX_TREE_DEPTH - 1 }, (_, index) => ({
        id: `level ${index + 1}`,
        parentId: `level ${index}`,
    }));
    const movedBranch = { id: 'branch', parentId: chain.at(-1).id };

    expect(() => assertValidParent(movedBranch, [...RECORDS, ...chain])).toThrow('tree depth 11');
});
