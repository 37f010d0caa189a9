import { requireValidColumns } from '../../Core/ColumnValidation';
import {
  getHeaderKey,
  toColumnSettings,
  updateColumnSettings,
} from '../../Core/Csv/ImportColumns';

const rememberExportHeader = (transaction, settingsList) =>
  transaction.saveHeaderSettings(
    getHeaderKey(settingsList.map(settings => settings.name)),
    settingsList.map((settings, sourceIndex) => ({ ...settings, sourceIndex })),
  );

/** Remembers `columns` for the file's header, and for the header they export. */
export const rememberSourceColumns = (
  transaction,
  { columnNames, columns },
) => {
  const settingsList = requireValidColumns(columns).map(toColumnSettings);
  rememberExportHeader(transaction, settingsList);
  transaction.saveHeaderSettings(getHeaderKey(columnNames), settingsList);
};

/**
 * Remembers the columns of the stored `table` for the header that it exports,
 * and for those that it was imported from or exported with before.
 */
export const rememberTableColumns = async (storage, transaction, table) => {
  const headers = await storage.loadTableHeaders(table);
  for (const { headerKey, settingsList } of headers) {
    transaction.saveHeaderSettings(
      headerKey,
      updateColumnSettings(settingsList, table.columns),
    );
  }
  rememberExportHeader(
    transaction,
    updateColumnSettings(headers[0]?.settingsList ?? [], table.columns),
  );
};
