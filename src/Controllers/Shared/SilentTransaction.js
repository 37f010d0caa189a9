/** For writes that no screen shows, so that none of them reloads. */
export const runSilentTransaction = (storage, work) =>
  storage.runTransaction(transaction => {
    transaction.setCommitEvent(null);
    return work(transaction);
  });
