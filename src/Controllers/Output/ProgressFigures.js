import { throwIfCancelled } from '../../Core/AppError';
import { hasRange } from '../../Core/Cells';
import { ROOT_PATH } from '../../Core/Hierarchy';
import { PROBLEM_KINDS } from '../../Core/Problems';
import { createRangeStatistics } from '../../Core/RangeStatistics';
import { sumBy } from '../../Core/Sums';
import { createTimestamp } from '../../Core/Timestamps';
import { createProblemController } from '../ProblemController';
import { createProgressController } from '../ProgressController';
import { createSummaryController } from '../SummaryController';
import { createProgressTracker } from '../Shared/ProgressTracker';

const MAX_NODES_PER_TABLE = 1000;
const MAX_PROBLEMS_PER_KIND = 50;

const loadRangeStatistics = async (storage, table, addProgress) => {
  const accumulators = table.columns
    .filter(hasRange)
    .map(createRangeStatistics);
  if (accumulators.length > 0) {
    await storage.forEachValuePage(table, ROOT_PATH, valueLists => {
      accumulators.forEach(({ addRow }) => valueLists.forEach(addRow));
      addProgress(valueLists.length);
    });
  }
  return accumulators.map(({ getResult }) => getResult());
};

/** Cuts between two rows, unless the first row alone exceeds the limit. */
const truncateProblems = problems => {
  const firstOmitted = problems[MAX_PROBLEMS_PER_KIND];
  const rowStartIndex = MAX_PROBLEMS_PER_KIND - (firstOmitted?.indexInRow ?? 0);
  return problems.slice(
    0,
    rowStartIndex > 0 ? rowStartIndex : MAX_PROBLEMS_PER_KIND,
  );
};

const loadProblemFigures = async (context, reportId, { signal }) => {
  const { countProblems, loadProblems } = createProblemController(context);
  const { countsByKind, totalCount } = await countProblems({ reportId });
  const problemGroups = [];
  for (const kind of PROBLEM_KINDS) {
    const count = countsByKind[kind];
    const limit = Math.min(count, MAX_PROBLEMS_PER_KIND + 1);
    const problems = await loadProblems({ reportId }, { kind, limit });
    problemGroups.push({ kind, count, problems: truncateProblems(problems) });
    throwIfCancelled(signal);
  }
  return { problemCount: totalCount, problemGroups };
};

/**
 * Resolves all that the progress report shows, from the controllers that the
 * screens use: the report's summary, `generatedAt`, `problemCount` and
 * `problemGroups`. Each table gains its node completion and `statistics`.
 */
export const loadProgressFigures = async (context, reportId, options) => {
  const { loadReportSummary } = createSummaryController(context);
  const { loadNodeCompletion } = createProgressController(context);
  const summary = await loadReportSummary(reportId);
  const scannedRowCount = sumBy(
    summary.tables.filter(table => table.columns.some(hasRange)),
    table => table.totals.rowCount,
  );
  const addProgress = createProgressTracker(options, scannedRowCount);

  const tables = [];
  for (const table of summary.tables) {
    tables.push({
      ...table,
      ...(await loadNodeCompletion(table, { limit: MAX_NODES_PER_TABLE })),
      statistics: await loadRangeStatistics(
        context.storage,
        table,
        addProgress,
      ),
    });
    throwIfCancelled(options.signal);
  }
  return {
    ...summary,
    tables,
    generatedAt: createTimestamp(),
    ...(await loadProblemFigures(context, reportId, options)),
  };
};
