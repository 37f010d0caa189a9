import {
  getHeaderKey,
  restoreColumns,
  suggestColumns,
} from '../../Core/Csv/ImportColumns';
import { removeExtension } from '../../Core/FileNames';
import {
  MAX_REPORT_NAME_LENGTH,
  MAX_TABLE_NAME_LENGTH,
} from '../../Core/Limits';
import { normalizeName } from '../../Core/Text';
import { PREVIEW_ROW_COUNT, sampleCsvFile } from './CsvSampling';

const getDefaultName = (file, maxLength) =>
  normalizeName(removeExtension(file.name), maxLength) || 'Untitled';

/**
 * Resolves `{ file, reportName, tableName, options, firstLines, error }`.
 * Without an error, it also has `columnNames` as in the header, the default
 * import `columns`, `isRemembered`, `firstRows`, `sampleRowCount` and
 * `hasAllRows`, and can be imported as it is.
 */
export const previewCsvFile = async (
  storage,
  file,
  { ignoresRemembered = false, ...chosenOptions } = {},
) => {
  const { sample, ...outcome } = await sampleCsvFile(
    storage,
    file.path,
    chosenOptions,
  );
  const preview = {
    ...outcome,
    file,
    reportName: getDefaultName(file, MAX_REPORT_NAME_LENGTH),
    tableName: getDefaultName(file, MAX_TABLE_NAME_LENGTH),
  };
  if (sample === null) {
    return preview;
  }

  const { columnNames, rows, hasAllRows } = sample;
  const settings = await storage.loadHeaderSettings(getHeaderKey(columnNames));
  const isRemembered = settings !== null && !ignoresRemembered;
  return {
    ...preview,
    columnNames,
    columns: isRemembered
      ? await restoreColumns(settings, sample, storage.yieldToEventLoop)
      : await suggestColumns(sample, storage.yieldToEventLoop),
    isRemembered,
    firstRows: rows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(fields => columnNames.map((_, index) => fields[index] ?? '')),
    sampleRowCount: rows.length,
    hasAllRows,
  };
};
