import { buildPath, getHierarchyValues } from '../Core/Hierarchy';

/**
 * A sibling group is the node in which the editor opened, plus every row
 * visited there. A row therefore stays in the group when its hierarchy values
 * are edited. Visiting a row outside the group starts a new group.
 */
const addRowToGroup = (table, row, group) => {
  const hierarchyValues = getHierarchyValues(table, row);
  const path = buildPath(hierarchyValues);
  const isInGroup =
    group?.tableId === table.id &&
    (group.path === path || group.rowIds.includes(row.id));
  return isInGroup
    ? { ...group, rowIds: [...new Set([...group.rowIds, row.id])] }
    : { tableId: table.id, hierarchyValues, path, rowIds: [row.id] };
};

export const createSiblingController = ({ storage }) => ({
  /** `previousGroup` is the `siblingGroup` that the last call resolved, if any. */
  loadRowWithSiblings: async (table, rowId, previousGroup = null) => {
    const row = await storage.loadRow(table, rowId);
    const siblingGroup = addRowToGroup(table, row, previousGroup);
    const { previousRowId, ...position } = await storage.loadSiblingPosition(
      table,
      row,
      siblingGroup,
    );
    const previousRow =
      previousRowId === null
        ? null
        : await storage.loadRow(table, previousRowId);
    return { row, previousRow, siblingGroup, ...position };
  },
});
