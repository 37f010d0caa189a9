import { AppError } from '../../Core/AppError';
import { createTimestamp } from '../../Core/Timestamps';
import { loadTablesOfReport } from './TableStore';

const SELECT_REPORTS = `
  SELECT id, name, source, source_file_name AS sourceFileName, delimiter,
    encoding, directory, created_at AS createdAt, updated_at AS updatedAt
  FROM reports`;

export const createReader = database => ({
  /** Every report without its tables, most recently edited first. */
  listReports: () =>
    database.query(
      `${SELECT_REPORTS} ORDER BY updated_at DESC, report_key DESC`,
    ),

  /** One report with its tables and their columns. */
  loadReport: async reportId => {
    const [report] = await database.query(`${SELECT_REPORTS} WHERE id = ?`, [
      reportId,
    ]);
    if (report === undefined) {
      throw new AppError('recordMissing', { reportId });
    }
    return { ...report, tables: await loadTablesOfReport(database, reportId) };
  },
});

export const createWriter = batch => ({
  /** Saves the report's own fields, not its tables. */
  saveReport: report => {
    batch.createDirectory(report.directory);
    batch.addStatement(
      `INSERT INTO reports (id, name, source, source_file_name, delimiter,
         encoding, directory, created_at, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name,
         updated_at = excluded.updated_at`,
      [
        report.id,
        report.name,
        report.source,
        report.sourceFileName,
        report.delimiter,
        report.encoding,
        report.directory,
        report.createdAt,
        report.updatedAt,
      ],
    );
  },

  markReportUpdated: reportId => {
    batch.addStatement('UPDATE reports SET updated_at = ? WHERE id = ?', [
      createTimestamp(),
      reportId,
    ]);
  },

  /** Deletes the report's records. The caller deletes its photo files. */
  deleteReport: reportId => {
    batch.addStatement('DELETE FROM reports WHERE id = ?', [reportId]);
  },
});
