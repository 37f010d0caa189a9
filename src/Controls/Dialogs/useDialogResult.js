import { useState } from 'react';

/**
 * Returns `closeDialog(result)` and SheetPanel's props. `onResult` receives the
 * first result once the sheet has closed.
 */
const useDialogResult = (onResult, dismissedResult) => {
  const [outcome, setOutcome] = useState(null);
  const closeDialog = result => setOutcome(previous => previous ?? { result });

  return {
    closeDialog,
    panelProps: {
      visible: outcome === null,
      onClose: () => closeDialog(dismissedResult),
      onClosed: () => onResult(outcome.result),
    },
  };
};

export default useDialogResult;
