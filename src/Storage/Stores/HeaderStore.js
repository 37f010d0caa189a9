const MAX_REMEMBERED_HEADERS = 200;

export const createReader = database => ({
  /** Resolves null for a header that was never imported. */
  loadHeaderSettings: async headerKey => {
    const [record] = await database.query(
      'SELECT settings FROM remembered_headers WHERE header_key = ?',
      [headerKey],
    );
    return record === undefined ? null : JSON.parse(record.settings);
  },

  /** The headers whose settings came from the columns of `table`, oldest first. */
  loadTableHeaders: async table => {
    const records = await database.query(
      `SELECT header_key AS headerKey, settings FROM remembered_headers
       WHERE EXISTS (
         SELECT 1 FROM json_each(settings) item
         WHERE item.value ->> 'columnId' IN (SELECT value FROM json_each(?)))
       ORDER BY recency`,
      [JSON.stringify(table.columns.map(column => column.id))],
    );
    return records.map(({ headerKey, settings }) => ({
      headerKey,
      settingsList: JSON.parse(settings),
    }));
  },
});

export const createWriter = batch => ({
  saveHeaderSettings: (headerKey, settingsList) => {
    batch.addStatement(
      'INSERT OR REPLACE INTO remembered_headers (header_key, settings) VALUES (?, ?)',
      [headerKey, JSON.stringify(settingsList)],
    );
    batch.addStatement(
      `DELETE FROM remembered_headers WHERE recency NOT IN (
         SELECT recency FROM remembered_headers ORDER BY recency DESC LIMIT ?)`,
      [MAX_REMEMBERED_HEADERS],
    );
  },
});
