const isLikelyColumn = column => column.required || column.type !== 'text';

/**
 * The columns that a run can edit, the likely ones first. A hierarchy column is
 * excluded, because editing it would reorder the rows during the run.
 */
export const getRunnableColumns = table => {
  const columns = table.columns.filter(
    column => !column.isLocked && column.hierarchyLevel === null,
  );
  return [
    ...columns.filter(isLikelyColumn),
    ...columns.filter(column => !isLikelyColumn(column)),
  ];
};
