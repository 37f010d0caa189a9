import { sumTotals } from '../Core/Completion';

/** A summary is a report in which it and each table carry `totals`. */
export const createSummaryController = ({ storage }) => {
  const loadReportSummary = async reportId => {
    const report = await storage.loadReport(reportId);
    const tables = [];
    for (const table of report.tables) {
      tables.push({ ...table, totals: await storage.loadTotals(table) });
    }
    const totals = sumTotals(tables.map(table => table.totals));
    return { ...report, tables, totals };
  };

  return {
    loadReportSummary,

    listReportSummaries: async () => {
      const summaries = [];
      for (const { id } of await storage.listReports()) {
        summaries.push(await loadReportSummary(id));
      }
      return summaries;
    },
  };
};
