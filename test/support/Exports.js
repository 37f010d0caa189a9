import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { saveReportWithTables } from '../../src/Controllers/Shared/ReportCreation';
import { createColumn } from '../../src/Core/Columns';
import { createId } from '../../src/Core/Ids';
import { getPhotosDirectory } from '../../src/Core/Paths';
import { createTable } from '../../src/Core/Reports';
import { createRows, seedReport } from './TestApp';

/** Returns the stored file at the relative `path` as a Buffer. */
export const readStoredFile = ({ device, storage }, path) =>
  device.files.getContent(storage.getAbsolutePath(path));

/** Verifies each checksum in `buffer`, and resolves each entry's text by name. */
export const readZipTexts = async buffer => {
  const zip = await JSZip.loadAsync(buffer, { checkCRC32: true });
  const textsByName = {};
  for (const entry of Object.values(zip.files)) {
    textsByName[entry.unsafeOriginalName ?? entry.name] =
      await entry.async('string');
  }
  return textsByName;
};

/** Appends a table to a stored report. `fields` are further table fields. */
export const seedTable = (
  { storage },
  reportId,
  { columns, rows, ...fields },
) =>
  storage.runTransaction(async transaction => {
    const { tables } = await saveReportWithTables(
      transaction,
      await storage.loadReport(reportId),
      [createTable({ ...fields, columns: columns.map(createColumn) })],
    );
    await transaction.saveRows(tables.at(-1), createRows(rows));
    return tables.at(-1);
  });

/**
 * Stores the report "Job" with a row for each `[area, fileName]`. Each row has
 * that photo attached, whose content is `jpeg <area>`.
 */
export const seedPhotoReport = async (
  app,
  valueLists = [
    ['North', 'north.jpg'],
    ['South', 'south.jpg'],
  ],
) => {
  const { storage } = app;
  const { report, table, rows } = await seedReport(app, {
    columns: [
      { name: 'Area', hierarchyLevel: 0 },
      { name: 'Photo', type: 'photo' },
    ],
    rows: valueLists,
  });
  const directory = getPhotosDirectory(report.directory);
  await storage.makeDirectory(directory);
  for (const row of rows) {
    const [area, fileName] = row.values;
    const content = `jpeg ${area}`;
    const uri = `${directory}/${fileName}`;
    await storage.writeFile(uri, content);
    row.photos.push({
      id: createId(),
      rowId: row.id,
      columnId: table.columns[1].id,
      fileName,
      uri,
      source: 'camera',
      takenAt: row.createdAt,
      widthPx: 4,
      heightPx: 3,
      sizeBytes: content.length,
      crc32: CRC32.bstr(content),
      removedAt: null,
    });
  }
  await storage.runTransaction(transaction =>
    transaction.saveRows(table, rows),
  );
  return { report, table, rows };
};
