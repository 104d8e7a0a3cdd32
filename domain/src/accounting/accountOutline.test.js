import { buildAccountOutline } from './accountOutline.js';

const buildAccount = (code, parentId, amounts) => ({ accountId: code, code, parentId, amounts });

const PARENTS = [buildAccount('6000', null), buildAccount('6100', '6000')];

const describeOutline = (rows) =>
    buildAccountOutline(rows, PARENTS).map(({ kind, account, depth, amounts }) => [
        kind,
        account.code,
        depth,
        amounts,
    ]);

test('a subtotal includes the parent’s own postings', () => {
    const rows = [buildAccount('6000', null, [5, 1]), buildAccount('6200', '6000', [20, 2])];

    expect(describeOutline(rows)).toEqual([
        ['heading', '6000', 0, []],
        ['account', '6000', 1, [5, 1]],
        ['account', '6200', 1, [20, 2]],
        ['subtotal', '6000', 0, [25, 3]],
    ]);
});

test('an outer subtotal counts a nested account once', () => {
    const rows = [buildAccount('6110', '6100', [7]), buildAccount('6200', '6000', [20])];

    expect(describeOutline(rows).filter(([kind]) => kind === 'subtotal')).toEqual([
        ['subtotal', '6100', 1, [7]],
        ['subtotal', '6000', 0, [27]],
    ]);
});

test('omits a parent that has no row below it', () => {
    expect(describeOutline([buildAccount('4000', null, [9])])).toEqual([
        ['account', '4000', 0, [9]],
    ]);
});
