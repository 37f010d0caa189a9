import { getPhotosDirectory } from '../Core/Paths';
import { findRowProblems, PROBLEM_KINDS } from '../Core/Problems';
import { sumBy } from '../Core/Sums';
import { toComparisonKey } from '../Core/Text';
import { listEntries } from './Shared/Directories';
import { loadScope } from './Shared/Scopes';

/** A `target` is `{ reportId, tableId, hierarchyValues }`: see `loadScope`. */
export const createProblemController = ({ storage }) => {
  const listFileNameKeys = async report => {
    const directory = getPhotosDirectory(report.directory);
    const entries = await listEntries(storage, directory);
    return entries.map(entry => toComparisonKey(entry.name));
  };

  const loadTableProblems = async (table, { after, ...options }) => {
    const { kind, limit, lostPhotos } = options;
    const lostPhotoIds = new Set(lostPhotos.map(photo => photo.id));
    const findProblems = row =>
      findRowProblems(kind, { table, row, lostPhotoIds });

    let cursor = after && (await storage.loadRow(table, after.rowId));
    const problems = after
      ? findProblems(cursor).slice(after.indexInRow + 1)
      : [];
    while (problems.length < limit) {
      const rows = await storage.loadProblemRows(table, {
        ...options,
        after: cursor,
      });
      if (rows.length === 0) {
        break;
      }
      problems.push(...rows.flatMap(findProblems));
      cursor = rows[rows.length - 1];
    }
    return problems.slice(0, limit);
  };

  return {
    /** Resolves `{ countsByKind, totalCount }`, keyed by PROBLEM_KINDS. */
    countProblems: async target => {
      const { report, tables, path } = await loadScope(storage, target);
      const fileNameKeys = await listFileNameKeys(report);
      const countsByKind = Object.fromEntries(
        PROBLEM_KINDS.map(kind => [kind, 0]),
      );
      for (const table of tables) {
        const indexedCounts = await storage.countIndexedProblems(table, path);
        for (const kind of PROBLEM_KINDS) {
          countsByKind[kind] += indexedCounts[kind];
        }
        const lostPhotos = await storage.loadLostPhotos(table, {
          path,
          fileNameKeys,
        });
        countsByKind.missingPhoto += lostPhotos.length;
      }
      const totalCount = sumBy(PROBLEM_KINDS, kind => countsByKind[kind]);
      return { countsByKind, totalCount };
    },

    /**
     * Up to `limit` problems of `kind` that follow the problem `after`, by table
     * and then in file order. See `findRowProblems` for their members.
     */
    loadProblems: async (target, { kind, after, limit }) => {
      const { report, tables, path } = await loadScope(storage, target);
      const fileNameKeys =
        kind === 'missingPhoto' ? await listFileNameKeys(report) : null;
      const startIndex = after
        ? tables.findIndex(table => table.id === after.tableId)
        : 0;
      const problems = [];
      for (const table of tables.slice(startIndex)) {
        const page = await loadTableProblems(table, {
          kind,
          path,
          lostPhotos: fileNameKeys
            ? await storage.loadLostPhotos(table, { path, fileNameKeys })
            : [],
          after: table.id === after?.tableId ? after : undefined,
          limit: limit - problems.length,
        });
        problems.push(...page);
      }
      return problems;
    },
  };
};
