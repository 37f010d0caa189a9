import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { sumTotals } from '../Core/Completion';

const applyTotalsDelta = (report, { tableId, totalsDelta }) => {
  const table = report?.tables.find(({ id }) => id === tableId);
  if (table !== undefined) {
    table.totals = sumTotals([table.totals, totalsDelta]);
    report.totals = sumTotals([report.totals, totalsDelta]);
  }
};

/** The summaries of open reports: tables, columns and completion, never rows. */
const slice = createSlice({
  name: 'reports',
  initialState: {
    summariesById: {},
    // Incremented by every commit.
    dataRevision: 0,
    // Incremented by every commit after which summaries must be reloaded.
    summaryRevision: 0,
  },
  reducers: {
    summaryLoaded: (state, { payload: summary }) => {
      // Unchanged columns keep their identity, so memoized fields don't render.
      state.summariesById[summary.id] = copyWithStructuralSharing(
        original(state).summariesById[summary.id],
        summary,
      );
    },
    dataCommitted: (state, { payload: event }) => {
      state.dataRevision++;
      if (event.type === 'cell') {
        applyTotalsDelta(state.summariesById[event.reportId], event);
      } else {
        state.summaryRevision++;
      }
    },
  },
});

export const { dataCommitted } = slice.actions;
export const selectDataRevision = state => state.reports.dataRevision;
export const selectSummaryRevision = state => state.reports.summaryRevision;
export const selectReport = (state, reportId) =>
  state.reports.summariesById[reportId];

const selectTableSummary = (state, { reportId, tableId }) =>
  selectReport(state, reportId)?.tables.find(({ id }) => id === tableId);

export const selectTableTotals = (state, ids) =>
  selectTableSummary(state, ids)?.totals;

/** Returns a new object at each call: compare it with `shallowEqual`. */
export const selectTableDefinition = (state, ids) => {
  const table = selectTableSummary(state, ids);
  return table && { ...table, totals: undefined };
};

export const loadReport =
  reportId =>
  async (dispatch, getState, { controllers }) => {
    let revision;
    let summary;
    // A commit during the read would make the summary stale.
    do {
      revision = selectDataRevision(getState());
      summary = await controllers.summaries.loadReportSummary(reportId);
    } while (revision !== selectDataRevision(getState()));
    dispatch(slice.actions.summaryLoaded(summary));
  };

export default slice.reducer;
