import { ignoreCleanupError } from '../../Storage/FileJournal';

export const getQuickKeysSettingKey = (table, column) =>
  `quickKeys/${table.id}/${column.id}`;

/** Never rejects, because `tables` have already been deleted. */
export const deleteQuickKeys = async (device, tables) => {
  for (const table of tables) {
    const settingKeys = [...table.columns, ...table.deletedColumns].map(
      column => getQuickKeysSettingKey(table, column),
    );
    await device.settings.removeItems(settingKeys).catch(ignoreCleanupError);
  }
};
