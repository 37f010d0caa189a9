import { connectToWorker } from './Workers/Rpc';

export const createSql = async () => {
  const callWorker = connectToWorker(
    new Worker(new URL('./Workers/SqlWorker.js', import.meta.url), {
      type: 'module',
    }),
  );
  await callWorker('initialize');

  return {
    open: () => callWorker('open'),
    query: (sql, params) => callWorker('query', sql, params),
    batch: statements => callWorker('batch', statements),
  };
};
