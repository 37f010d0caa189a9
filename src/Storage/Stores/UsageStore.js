export const createReader = database => ({
  getDatabaseSize: async () => {
    const [{ page_count: pageCount }] =
      await database.query('PRAGMA page_count');
    const [{ page_size: pageSize }] = await database.query('PRAGMA page_size');
    return pageCount * pageSize;
  },
});
