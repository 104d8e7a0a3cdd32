// Records that form a tree through `parentId`: accounts and goals.
import { RuleViolationError } from './errors.js';
import { MAX_TREE_DEPTH } from './limits.js';
import { addFields, groupByField, indexByField } from './objects.js';

const flattenBranches = (records, childrenByParentId, depth) =>
    records.flatMap((record) => {
        const children = childrenByParentId.get(record.id) ?? [];
        return [
            addFields(record, { depth, hasChildren: children.length > 0 }),
            ...flattenBranches(children, childrenByParentId, depth + 1),
        ];
    });

/** Returns the ids above `record`, nearest first. A cycle ends the walk. */
const listAncestorIds = (record, recordsById) => {
    const ancestorIds = [];
    let ancestor = recordsById.get(record.parentId);
    while (ancestor && !ancestorIds.includes(ancestor.id)) {
        ancestorIds.push(ancestor.id);
        ancestor = recordsById.get(ancestor.parentId);
    }
    return ancestorIds;
};

/**
 * Orders `records` depth first and adds `depth` and `hasChildren`.
 * A record whose parent is not in `records` is a root.
 */
export const flattenTree = (records) => {
    const recordsById = indexByField(records, 'id');
    const roots = records.filter((record) => !recordsById.has(record.parentId));
    return flattenBranches(roots, groupByField(records, 'parentId'), 0);
};

/** Returns the record with `rootId` and its descendants, in the shape of flattenTree. */
export const flattenSubtree = (records, rootId) => {
    const roots = records.filter((record) => record.id === rootId);
    const otherRecords = records.filter((record) => record.id !== rootId);
    return flattenBranches(roots, groupByField(otherRecords, 'parentId'), 0);
};

/** Checks that `record.parentId` creates no cycle in `records` and keeps within MAX_TREE_DEPTH. */
export const assertValidParent = (record, records) => {
    const ancestorIds = listAncestorIds(record, indexByField(records, 'id'));
    if (record.parentId && [record.parentId, ...ancestorIds].includes(record.id)) {
        throw new RuleViolationError(
            'parent_cycle',
            `parentId ${record.parentId} is record ${record.id} or its descendant`,
            { parentId: 'It can’t sit under itself or one of its own children.' },
        );
    }
    const descendantDepths = flattenSubtree(records, record.id).map(({ depth }) => depth);
    const levelCount = ancestorIds.length + 1 + Math.max(0, ...descendantDepths);
    if (levelCount > MAX_TREE_DEPTH) {
        throw new RuleViolationError(
            'tree_too_deep',
            `tree depth ${levelCount} exceeds ${MAX_TREE_DEPTH}`,
            { parentId: `Use at most ${MAX_TREE_DEPTH} levels.` },
        );
    }
};
