import { getHierarchyColumns } from '../Core/Columns';
import { subtractTotals, sumTotals } from '../Core/Completion';
import { listLocalDays } from '../Core/Days';

export const createProgressController = ({ storage }) => {
  let fillCountsByRequest = new Map();
  storage.subscribeToCommits(() => {
    fillCountsByRequest = new Map();
  });

  /** Cached until the next commit, because the overview asks at each focus. */
  const countFills = async (reportId, periods) => {
    // A commit during the read replaces the map, which discards this result.
    const cache = fillCountsByRequest;
    const requestKey = JSON.stringify([reportId, periods]);
    if (!cache.has(requestKey)) {
      const report = await storage.loadReport(reportId);
      cache.set(requestKey, await storage.countFills(report, periods));
    }
    return cache.get(requestKey);
  };

  const loadRemainder = async (table, listedNodes) => ({
    nodeCount: (await storage.countTopLevelNodes(table)) - listedNodes.length,
    totals: subtractTotals(
      await storage.loadTotals(table),
      sumTotals(listedNodes.map(node => node.totals)),
    ),
  });

  return {
    /**
     * Resolves `{ levelName, nodes, remainder }`: the first `limit` top-level
     * nodes as `{ path, value, totals }`, and `{ nodeCount, totals }` of the
     * others, or null. A table without a hierarchy has no nodes.
     */
    loadNodeCompletion: async (table, { limit }) => {
      const loadedNodes = await storage.loadNodes(table, { limit: limit + 1 });
      const nodes = loadedNodes.slice(0, limit);
      return {
        levelName: getHierarchyColumns(table)[0]?.name ?? null,
        nodes,
        remainder:
          loadedNodes.length > limit ? await loadRemainder(table, nodes) : null,
      };
    },

    /**
     * Resolves `days`, a `{ startsAt, filledCount }` for each of the `dayCount`
     * local days up to `lastDay`, and `hasEarlierChanges`.
     */
    loadDailyFills: async (reportId, { lastDay, dayCount }) => {
      const periods = listLocalDays(lastDay, dayCount);
      const filledCounts = await countFills(reportId, periods);
      return {
        days: periods.map(({ startsAt }, index) => ({
          startsAt,
          filledCount: filledCounts[index],
        })),
        hasEarlierChanges: await storage.hasChangesBefore(
          reportId,
          periods[0].startsAt,
        ),
      };
    },
  };
};
