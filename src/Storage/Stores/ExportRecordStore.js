import { REPORT_KEY } from './SqlFragments';

export const createReader = database => ({
  /** Newest first. A record outlives its file. */
  listExportRecords: reportId =>
    database.query(
      `SELECT id, ? AS reportId, kind, path, default_name AS defaultName,
         size_bytes AS sizeBytes, created_at AS createdAt
       FROM export_records WHERE report_key = ${REPORT_KEY}
       ORDER BY export_key DESC`,
      [reportId, reportId],
    ),
});

export const createWriter = batch => ({
  saveExportRecord: record => {
    batch.addStatement(
      `INSERT INTO export_records (id, report_key, kind, path, default_name,
         size_bytes, created_at)
       VALUES (?, ${REPORT_KEY}, ?, ?, ?, ?, ?)`,
      [
        record.id,
        record.reportId,
        record.kind,
        record.path,
        record.defaultName ?? null,
        record.sizeBytes,
        record.createdAt,
      ],
    );
  },
});
