import { useSyncExternalStore } from 'react';

/**
 * Subscribes to the session's snapshot, or to the part that `selectPart` returns.
 * Each section subscribes for itself, so that a digit renders only its row.
 */
const useRunState = (session, selectPart = snapshot => snapshot) =>
  useSyncExternalStore(session.subscribe, () =>
    selectPart(session.getSnapshot()),
  );

export default useRunState;
