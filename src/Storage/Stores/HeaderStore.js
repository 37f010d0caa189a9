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
