import { getHierarchyColumns } from '../Columns';
import { getDefaultExportName } from '../ExportOptions';
import { EXISTS_FIELD } from '../Fields';
import { MAX_OUTPUT_NAME_LENGTH } from '../OutputNames';
import { splitNameList } from '../Photos';
import { truncateText } from '../Text';
import { isTemplateContent, NAME_SUFFIXES_BY_CONTENT } from './Format';

// A checkpoint records a hand-over that this phone wrote or started from: its
// `parts` (those that it builds on, then itself), its coverage, and the
// database's `lastKeys` at that moment.

const getNodeColumnIds = ({ tables, hierarchyValues }) =>
  getHierarchyColumns(tables[0])
    .slice(0, hierarchyValues.length)
    .map(column => column.id);

/** What an export `scope` covers, in a form that can be stored. */
export const getCoverage = scope => ({
  isWholeReport: scope.isWholeReport,
  tableIds: scope.tables.map(table => table.id),
  path: scope.path,
  nodeColumnIds: getNodeColumnIds(scope),
});

const includesCoverage = (outer, inner) =>
  outer.isWholeReport ||
  (inner.tableIds.every(id => outer.tableIds.includes(id)) &&
    inner.path.startsWith(outer.path) &&
    outer.nodeColumnIds.every(
      (id, level) => id === inner.nodeColumnIds[level],
    ));

export const getLastPart = ({ parts }) => parts[parts.length - 1];

/**
 * `isDesignOnly` marks a hand-over without history that a phone started from.
 * A receiver that has the report loses no work by missing it.
 */
export const listParts = (manifest, { isDesignOnly = false } = {}) => {
  const { id, number, name, crew, createdAt, earlierParts } = manifest;
  return [...earlierParts, { id, number, name, crew, createdAt, isDesignOnly }];
};

/** The newest of `checkpoints` that covers `scope`, or null. */
export const findBaseline = (checkpoints, scope) => {
  const coverage = getCoverage(scope);
  return (
    checkpoints.findLast(checkpoint =>
      includesCoverage(checkpoint, coverage),
    ) ?? null
  );
};

/** The ids of the earlier hand-overs that a complete one of `scope` replaces. */
export const listSupersededIds = (checkpoints, receivedIds, scope) => {
  const coverage = getCoverage(scope);
  const ownIds = checkpoints
    .filter(checkpoint => includesCoverage(coverage, checkpoint))
    .map(checkpoint => getLastPart(checkpoint).id);
  return [...new Set([...ownIds, ...(scope.isWholeReport ? receivedIds : [])])];
};

/** `receivedIds` is null when the report is not on this phone. */
export const findMissingParts = ({ earlierParts }, receivedIds) =>
  earlierParts
    .filter(
      part =>
        receivedIds === null ||
        !(part.isDesignOnly || receivedIds.includes(part.id)),
    )
    .map(({ number, crew, createdAt, name }) => ({
      number,
      crew,
      createdAt,
      name,
    }));

export const getPartNumber = baseline => (baseline?.parts.length ?? 0) + 1;

export const getHandOverName = (scope, content, baseline) => {
  const number = content === 'changes' ? `-${getPartNumber(baseline)}` : '';
  const suffix = `_${NAME_SUFFIXES_BY_CONTENT[content]}${number}`;
  return (
    truncateText(
      getDefaultExportName(scope),
      MAX_OUTPUT_NAME_LENGTH - suffix.length,
    ) + suffix
  );
};

/** A table that `baseline` did not include is selected whole. */
export const getRowSelection = ({ scope, content, baseline }, table) => ({
  path: scope.path,
  includeDeleted: !isTemplateContent(content),
  lastKeys: baseline?.tableIds.includes(table.id) ? baseline.lastKeys : null,
});

/**
 * Whether `baseline` can have omitted a `photo` that already existed: it was
 * removed at the time, or its `row` was deleted or under another node.
 */
export const wasPhotoOmitted = (baseline, row, photo) =>
  row.changes.some(
    ({ sequence, field, oldValue, newValue }) =>
      sequence > baseline.lastKeys.change &&
      (field === EXISTS_FIELD ||
        baseline.nodeColumnIds.includes(field) ||
        (field === photo.columnId &&
          splitNameList(newValue).includes(photo.fileName) &&
          !splitNameList(oldValue).includes(photo.fileName))),
  );
