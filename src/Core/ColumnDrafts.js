import { getHierarchyColumns } from './Columns';
import { isBlank, toComparisonKey } from './Text';

// Edits to a list of draft columns. Each returns a new list, in which unchanged
// drafts keep their identity and every draft keeps its extra keys.

const getHierarchyIds = columns =>
  getHierarchyColumns({ columns }).map(column => column.id);

const applyHierarchy = (columns, hierarchyIds) =>
  columns.map(column => {
    const index = hierarchyIds.indexOf(column.id);
    const hierarchyLevel = index === -1 ? null : index;
    return hierarchyLevel === column.hierarchyLevel
      ? column
      : { ...column, hierarchyLevel };
  });

/** Renumbers the hierarchy levels from 0, without gaps. */
export const compactHierarchy = columns =>
  applyHierarchy(columns, getHierarchyIds(columns));

/** Inserts the column into the hierarchy at `level`; null removes it. */
export const setHierarchyLevel = (columns, columnId, level) => {
  const hierarchyIds = getHierarchyIds(columns).filter(id => id !== columnId);
  if (level !== null) {
    hierarchyIds.splice(level, 0, columnId);
  }
  return applyHierarchy(columns, hierarchyIds);
};

export const canJoinHierarchy = column => column.type !== 'photo';

export const updateColumn = (columns, columnId, changes) =>
  columns.map(column =>
    column.id === columnId ? { ...column, ...changes } : column,
  );

export const setColumnType = (columns, columnId, type) => {
  const updatedColumns = updateColumn(columns, columnId, { type });
  return canJoinHierarchy({ type })
    ? updatedColumns
    : setHierarchyLevel(updatedColumns, columnId, null);
};

export const moveColumn = (columns, columnId, targetIndex) => {
  const reorderedColumns = columns.filter(column => column.id !== columnId);
  const movedColumn = columns.find(column => column.id === columnId);
  reorderedColumns.splice(targetIndex, 0, movedColumn);
  return reorderedColumns;
};

export const removeColumn = (columns, columnId) =>
  compactHierarchy(columns.filter(column => column.id !== columnId));

/** The trimmed `values` that match neither one of `choices` nor each other. */
export const findNewChoices = (choices, values) => {
  const seenKeys = new Set(choices.map(toComparisonKey));
  const newChoices = [];
  for (const value of values) {
    const key = toComparisonKey(value);
    if (!isBlank(value) && !seenKeys.has(key)) {
      seenKeys.add(key);
      newChoices.push(value.trim());
    }
  }
  return newChoices;
};
